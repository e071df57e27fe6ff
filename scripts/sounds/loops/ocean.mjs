import {
  createAttackDecay,
  createModulation,
  multiplyEnvelopes,
} from '../envelopes.mjs';
import { addStereoNoise } from '../mixer.mjs';

// `rightDelaySec` makes a wave break from one side to the other.
const WAVES = [
  { startSec: 8.2, gain: 0.75, rightDelaySec: -0.25 },
  { startSec: 17.1, gain: 1, rightDelaySec: 0.3 },
  { startSec: 28.4, gain: 0.7, rightDelaySec: -0.15 },
  { startSec: 38, gain: 0.9, rightDelaySec: 0.2 },
];

const WAVE_STAGES = {
  swell: {
    delaySec: 0,
    attackSec: 3.4,
    durationSec: 8,
    bandHz: [50, 380],
    gain: 1,
    flutterHz: 2,
  },
  crest: {
    delaySec: 1.7,
    attackSec: 1.9,
    durationSec: 7,
    bandHz: [250, 1300],
    gain: 0.8,
    flutterHz: 5,
  },
  foam: {
    delaySec: 3,
    attackSec: 1.2,
    durationSec: 6,
    bandHz: [900, 3400],
    gain: 0.36,
    flutterHz: 11,
  },
  backwash: {
    delaySec: 4.8,
    attackSec: 2.8,
    durationSec: 7.5,
    bandHz: [2400, 6000],
    gain: 0.15,
    flutterHz: 60,
  },
};

function addWave(track, random, wave) {
  for (const stage of Object.values(WAVE_STAGES)) {
    addStereoNoise(track, random, {
      bandHz: stage.bandHz,
      gain: wave.gain * stage.gain,
      startSec: wave.startSec + stage.delaySec,
      durationSec: stage.durationSec,
      rightDelaySec: wave.rightDelaySec,
      envelope: multiplyEnvelopes(
        createAttackDecay(
          stage.attackSec * random(0.85, 1.15),
          stage.durationSec,
        ),
        createModulation(random, stage.flutterHz, 0.65),
      ),
    });
  }
}

/** Four unevenly spaced waves over distant surf. */
export function addOcean(track, random) {
  addStereoNoise(track, random, {
    bandHz: [60, 650],
    gain: 0.2,
    envelope: createModulation(random, 0.3, 0.7),
  });
  WAVES.forEach(wave => addWave(track, random, wave));
}
