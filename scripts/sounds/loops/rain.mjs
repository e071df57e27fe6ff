import { createAttackDecay, createModulation } from '../envelopes.mjs';
import { addStereoNoise, addWithReverb } from '../mixer.mjs';
import { addRaindrops } from '../raindrops.mjs';
import { applyEnvelope, createTone, LOOP_SEC } from '../signals.mjs';

const PUDDLE_DROP_COUNT = 70;

/** A drop in water traps a bubble, which rings at a rising pitch. */
function addPuddleDrop(track, random) {
  const durationSec = random(0.025, 0.06);
  const pitchHz = random(800, 2300);
  const bubble = applyEnvelope(
    createTone(
      durationSec,
      timeSec => pitchHz * (1 + (0.6 * timeSec) / durationSec),
    ),
    createAttackDecay(0.001, durationSec),
  );
  addWithReverb(track, random, bubble, {
    startSec: random(0, LOOP_SEC),
    gain: random(0.4, 1.6),
    pan: random(-0.8, 0.8),
    reverbSec: 0.25,
    reflectionGain: 0.12,
  });
}

/** Light, close rain in which single drops stand out. */
export function addRain(track, random) {
  const intensity = createModulation(random, 0.2, 0.8);
  addStereoNoise(track, random, { bandHz: [150, 1200], gain: 0.17 });
  addStereoNoise(track, random, {
    bandHz: [1500, 6500],
    gain: 0.15,
    envelope: intensity,
  });
  addRaindrops(track, random, {
    rateHz: 160,
    pitchRangeHz: [1800, 6500],
    gain: 0.6,
  });
  addRaindrops(track, random, {
    rateHz: 16,
    pitchRangeHz: [600, 3200],
    gain: 1.4,
  });
  for (let index = 0; index < PUDDLE_DROP_COUNT; index++) {
    addPuddleDrop(track, random);
  }
}
