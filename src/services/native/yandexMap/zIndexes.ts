/** Shapes stay below 1, the index to which iOS resets a marker view that it recycles. */
export const Z_INDEXES = {
  boundary: -8,
  campsite: -7,
  woodland: -6,
  lake: -5,
  path: -4,
  stage: -3,
  route: -2,
  accuracy: -1,
};
