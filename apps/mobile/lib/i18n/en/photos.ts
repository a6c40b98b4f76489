export const photos = {
  add: 'Add photo',
  camera: 'Take a photo',
  library: 'Choose from library',
  numbered: 'Photo {{number}}',
  first: 'Main',
  makeFirst: 'Make this the main photo',
  remove: 'Remove photo',
  retry: 'Retry upload',
  uploading: 'Uploading {{percent}}%',
  stillUploading: 'Wait for the upload to finish, then save.',
  denied: {
    camera: 'Wagabout can’t use the camera',
    library: 'Wagabout can’t see your photos',
    message: 'Allow it in Settings, then come back and add your photo.',
  },
} as const;
