import { createFilter, getMeanSquare } from './signals.mjs';

const K_WEIGHTING = [
  { type: 'highshelf', frequencyHz: 1500, gainDb: 4 },
  { type: 'highpass', frequencyHz: 55 },
];
const CALIBRATION_DB = -0.691;

/** Approximates ITU-R BS.1770 loudness in LUFS, without gating. */
export function measureLoudness(channels) {
  const power = channels
    .map(channel => getMeanSquare(createFilter(K_WEIGHTING).multiStep(channel)))
    .reduce((sum, channelPower) => sum + channelPower);
  return CALIBRATION_DB + 10 * Math.log10(power);
}
