/** An envelope is a function from a time in seconds to a value. */
import { LOOP_SEC } from './signals.mjs';

const interpolateSmoothly = (from, to, fraction) =>
  from + (to - from) * fraction * fraction * (3 - 2 * fraction);

/** Passes through `values`, which are evenly spaced over `durationSec`. */
export const createCurve = (durationSec, values) => timeSec => {
  const position = (timeSec / durationSec) * (values.length - 1);
  const index = Math.floor(position);
  return interpolateSmoothly(
    values[index],
    values[index + 1],
    position - index,
  );
};

/** Rises from 0 to 1 over `attackSec`, then decays to 0 at `durationSec`. */
export const createAttackDecay = (attackSec, durationSec) => timeSec =>
  timeSec < attackSec
    ? interpolateSmoothly(0, 1, timeSec / attackSec)
    : ((durationSec - timeSec) / (durationSec - attackSec)) ** 2;

/** Moves between random levels in [minLevel, 1] at `rateHz`, with period LOOP_SEC. */
export function createModulation(random, rateHz, minLevel) {
  const levels = Array.from({ length: Math.round(LOOP_SEC * rateHz) }, () =>
    random(minLevel, 1),
  );
  return createCurve(LOOP_SEC, [...levels, levels[0]]);
}

export const multiplyEnvelopes = (first, second) => timeSec =>
  first(timeSec) * second(timeSec);
