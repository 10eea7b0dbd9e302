/** The index of each drawing in dev/samplePhotos. */
export const PHOTO = {
  door: 0,
  pipe: 1,
  ceiling: 2,
  wall: 3,
  socket: 4,
  gutter: 5,
  tile: 6,
  window: 7,
  slates: 8,
  exit: 9,
} as const;
