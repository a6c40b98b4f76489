export const map = {
  precision: { address: 'Address', postcode: 'ZIP code', city: 'City' },
  picker: {
    search: 'Search an address',
    start: 'Pick an address, or move the map to set the pin.',
    adjust: 'Move the map to put the pin on the exact spot.',
    notExact: 'We don’t have that exact address. Move the map to set the pin.',
    zoomIn: 'Zoom in, then move the map to set the pin.',
  },
} as const;
