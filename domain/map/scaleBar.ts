const MAX_BAR_WIDTH = 96;

/** The longest distance of 1, 2 or 5 times a power of ten that fits, and its width in points. */
export function getScaleBar(scale: number): {distanceM: number; width: number} {
  const maxDistanceM = MAX_BAR_WIDTH / scale;
  const magnitude = 10 ** Math.floor(Math.log10(maxDistanceM));
  const factor = [5, 2].find(step => step * magnitude <= maxDistanceM) ?? 1;
  return {distanceM: factor * magnitude, width: factor * magnitude * scale};
}
