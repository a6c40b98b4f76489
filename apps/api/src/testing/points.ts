export const AUSTIN = { lat: 30.2672, lng: -97.7431 };

const KM_PER_DEGREE = 111.195;

export const kmNorth = (km, from = AUSTIN) => ({
  lat: from.lat + km / KM_PER_DEGREE,
  lng: from.lng,
});
