// `reservedHeight` is the height in dp of everything except the dial, tab bar included.
const REGULAR_LAYOUT = {
  isCompact: false,
  gap: 12,
  buttonSize: 80,
  reservedHeight: 476,
};
const COMPACT_LAYOUT = {
  isCompact: true,
  gap: 5,
  buttonSize: 56,
  reservedHeight: 384,
};

const MIN_DIAL_SIZE = 160;
const MAX_DIAL_SIZE = 440;
const DIAL_MARGIN = 40;

/** Sizes depend on the window alone, so controls never move between timer states. */
export function getTimerLayout({ width, height, isCompact }) {
  const layout = isCompact ? COMPACT_LAYOUT : REGULAR_LAYOUT;
  const fittingSize = Math.min(
    height - layout.reservedHeight,
    width - 2 * DIAL_MARGIN,
    MAX_DIAL_SIZE,
  );
  return {
    ...layout,
    dialSize: Math.max(MIN_DIAL_SIZE, Math.floor(fittingSize)),
  };
}
