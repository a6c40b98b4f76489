import { photoEndpoints } from '@wagabout/contract';
import type { Area } from '../platform/area.ts';
import { route } from '../platform/http/route.ts';
import { deleteUnusedPhotosJob, removePhotoFilesJob } from './cleanup.ts';
import { getPhoto, uploadPhoto } from './photos.ts';
import { withUpload } from './upload-file.ts';

export const photosArea: Area = {
  routes: [
    route(photoEndpoints.upload, ({ context, viewer, request }) =>
      withUpload(request, (file) => uploadPhoto(context, viewer, file)),
    ),
    route(photoEndpoints.get, ({ context, viewer, params, query }) =>
      getPhoto(context, viewer, params.key, query.size),
    ),
  ],
  jobs: [deleteUnusedPhotosJob, removePhotoFilesJob],
};
