// Pixels on the long side.
export const MAX_PHOTO_SIDE = 2048;
export const MAX_THUMBNAIL_SIDE = 400;
export const MAX_POSTER_SIDE = 960;
