import { createAttackDecay } from './envelopes.mjs';
import { addSignal } from './mixer.mjs';
import { applyEnvelope, createNoise, LOOP_SEC } from './signals.mjs';

const ATTACK_SEC = 0.0006;

/** Scatters `rateHz` impacts a second. Most are faint, as most drops land far away. */
export function addRaindrops(track, random, { rateHz, pitchRangeHz, gain }) {
  for (let index = 0; index < rateHz * LOOP_SEC; index++) {
    const durationSec = random(0.006, 0.028);
    const pitchHz = random(...pitchRangeHz);
    const impact = applyEnvelope(
      createNoise(random, durationSec, [pitchHz * 0.8, pitchHz * 1.2]),
      createAttackDecay(ATTACK_SEC, durationSec),
    );
    addSignal(track, impact, {
      startSec: random(0, LOOP_SEC),
      gain: gain * random(0.4, 1) ** 3,
      pan: random(-0.9, 0.9),
    });
  }
}
