import {
  createAttackDecay,
  createModulation,
  multiplyEnvelopes,
} from '../envelopes.mjs';
import { addSignal, addStereoNoise, addWithReverb } from '../mixer.mjs';
import {
  applyEnvelope,
  createNoise,
  createTone,
  LOOP_SEC,
} from '../signals.mjs';

const ROOM_REVERB = { reverbSec: 0.7, reflectionGain: 0.2 };
// A whole number of cycles fits in LOOP_SEC.
const VENTILATION_HUM_HZ = 110;

const PAGE_TURNS = [
  { startSec: 2.5, gain: 1, pan: -0.3 },
  { startSec: 14.2, gain: 0.5, pan: 0.7 },
  { startSec: 23.6, gain: 0.9, pan: -0.2 },
  { startSec: 35.4, gain: 0.4, pan: -0.8 },
];

const PAGE_STAGES = {
  lift: { delaySec: 0, durationSec: 0.35, bandHz: [2000, 6500], gain: 1.3 },
  sweep: { delaySec: 0.25, durationSec: 0.75, bandHz: [900, 4200], gain: 2.4 },
  landing: {
    delaySec: 0.85,
    durationSec: 0.14,
    bandHz: [250, 2200],
    gain: 2.8,
  },
};

const PENCIL_PASSAGES = [
  { startSec: 6.5, endSec: 11.5, pan: 0.35 },
  { startSec: 18, endSec: 20.4, pan: 0.35 },
  { startSec: 27.5, endSec: 32.5, pan: 0.3 },
];
const WORD_END_PROBABILITY = 0.2;
const PAPER_GRAIN_HZ = 90;

function addPaperFriction(track, random, { durationSec, bandHz, ...options }) {
  const friction = applyEnvelope(
    createNoise(random, durationSec, bandHz),
    multiplyEnvelopes(
      createAttackDecay(durationSec * random(0.2, 0.5), durationSec),
      createModulation(random, PAPER_GRAIN_HZ, 0.15),
    ),
  );
  addWithReverb(track, random, friction, { ...options, ...ROOM_REVERB });
}

function addPageTurn(track, random, { startSec, gain, pan }) {
  const timeScale = random(0.85, 1.25);
  for (const stage of Object.values(PAGE_STAGES)) {
    addPaperFriction(track, random, {
      startSec: startSec + stage.delaySec * timeScale,
      durationSec: stage.durationSec * timeScale,
      bandHz: stage.bandHz,
      gain: gain * stage.gain,
      pan,
    });
  }
}

function addPencilStrokes(track, random, { startSec, endSec, pan }) {
  let timeSec = startSec;
  while (timeSec < endSec) {
    const durationSec = random(0.07, 0.2);
    const pitchHz = random(2200, 4200);
    addPaperFriction(track, random, {
      startSec: timeSec,
      durationSec,
      bandHz: [pitchHz, pitchHz * 1.3],
      gain: random(0.3, 0.75),
      pan,
    });
    const isWordEnd = random(0, 1) < WORD_END_PROBABILITY;
    timeSec += durationSec + (isWordEnd ? random(0.2, 0.45) : 0);
  }
}

/** A ventilated reading room, with turning pages and a pencil. */
export function addLibrary(track, random) {
  addStereoNoise(track, random, {
    bandHz: [60, 260],
    gain: 1,
    envelope: createModulation(random, 0.2, 0.88),
  });
  addStereoNoise(track, random, { bandHz: [280, 800], gain: 0.28 });
  addSignal(
    track,
    createTone(LOOP_SEC, () => VENTILATION_HUM_HZ),
    { gain: 0.25 },
  );
  PAGE_TURNS.forEach(turn => addPageTurn(track, random, turn));
  PENCIL_PASSAGES.forEach(passage => addPencilStrokes(track, random, passage));
}
