const STROKE_WIDTH = 16;
const SMALL_STROKE_WIDTH = 10;
const MIN_LARGE_SIZE = 220;

/** Keeps the gradient's anti-aliased edges underneath the track that covers it. */
export const EDGE_INSET = 0.75;

export function getRingGeometry(size) {
  const isLarge = size >= MIN_LARGE_SIZE;
  const strokeWidth = isLarge ? STROKE_WIDTH : SMALL_STROKE_WIDTH;
  const radius = (size - strokeWidth) / 2;
  return {
    isLarge,
    strokeWidth,
    radius,
    center: size / 2,
    circumference: 2 * Math.PI * radius,
  };
}
