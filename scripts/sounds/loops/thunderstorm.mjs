import {
  createAttackDecay,
  createModulation,
  multiplyEnvelopes,
} from '../envelopes.mjs';
import { addStereoNoise } from '../mixer.mjs';
import { addRaindrops } from '../raindrops.mjs';

const THUNDER_ROLLS = [
  { startSec: 5, gain: 1, rightDelaySec: 0.08 },
  { startSec: 21.5, gain: 0.45, rightDelaySec: -0.1 },
  { startSec: 24.5, gain: 0.75, rightDelaySec: -0.06 },
];

// Higher bands decay sooner. A phone's speaker reproduces only the first.
const THUNDER_BANDS = [
  {
    bandHz: [160, 420],
    attackSec: 0.35,
    durationSec: 4.5,
    gain: 2,
    flutterHz: 13,
  },
  {
    bandHz: [70, 170],
    attackSec: 0.7,
    durationSec: 8,
    gain: 2.6,
    flutterHz: 6,
  },
  {
    bandHz: [35, 80],
    attackSec: 1.4,
    durationSec: 11,
    gain: 2.6,
    flutterHz: 2.5,
  },
];

function addThunder(track, random, roll) {
  for (const band of THUNDER_BANDS) {
    addStereoNoise(track, random, {
      ...roll,
      bandHz: band.bandHz,
      gain: roll.gain * band.gain,
      durationSec: band.durationSec,
      envelope: multiplyEnvelopes(
        createAttackDecay(band.attackSec, band.durationSec),
        createModulation(random, band.flutterHz, 0.2),
      ),
    });
  }
}

/** Heavy, muffled rain in gusts, with far thunder. */
export function addThunderstorm(track, random) {
  const gusts = createModulation(random, 0.35, 0.6);
  addStereoNoise(track, random, {
    bandHz: [300, 1400],
    gain: 0.7,
    envelope: gusts,
  });
  addStereoNoise(track, random, {
    bandHz: [1400, 3800],
    gain: 0.35,
    envelope: multiplyEnvelopes(gusts, gusts),
  });
  addRaindrops(track, random, {
    rateHz: 140,
    pitchRangeHz: [500, 2600],
    gain: 1.3,
  });
  THUNDER_ROLLS.forEach(roll => addThunder(track, random, roll));
}
