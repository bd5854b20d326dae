export const MAX_PHOTO_COUNT = 3;
export const PHOTO_FORMAT = { maxEdgePixels: 1600, qualityPercent: 80 };
