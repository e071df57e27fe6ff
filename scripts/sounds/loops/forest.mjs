import {
  createCurve,
  createModulation,
  multiplyEnvelopes,
} from '../envelopes.mjs';
import { addStereoNoise, addWithReverb } from '../mixer.mjs';
import { applyEnvelope, createTone } from '../signals.mjs';

const FOREST_REVERB = { reverbSec: 1.3, reflectionGain: 0.2 };
const NOTE_LEVELS = [0, 1, 0.8, 0.5, 0];

// A song is a list of notes. `contourHz` is a note's pitch from its start to its end.
function composeWhistle(random) {
  const pitchHz = random(3300, 3600);
  return [1, 0.85].map(ratio => ({
    durationSec: random(0.32, 0.42),
    gapSec: 0.08,
    contourHz: [1.03, 1, 0.99, 0.97].map(bend => pitchHz * ratio * bend),
  }));
}

const composeTrill = random =>
  Array.from({ length: Math.round(random(11, 17)) }, (_, index) => ({
    durationSec: 0.045,
    gapSec: 0.03,
    contourHz: [5600 - 50 * index, 3900 - 50 * index],
  }));

const composeWarble = random =>
  Array.from({ length: Math.round(random(5, 9)) }, () => {
    const pitchHz = random(1900, 3100);
    return {
      durationSec: random(0.08, 0.24),
      gapSec: random(0.03, 0.12),
      contourHz: Array.from({ length: 5 }, () => pitchHz * random(0.85, 1.18)),
    };
  });

const composeCoo = random =>
  [0.7, 0.4, 0.4].map(durationSec => ({
    durationSec,
    gapSec: random(0.2, 0.3),
    contourHz: [490, random(560, 620), 530, 500],
  }));

const BIRDS = [
  {
    composeSong: composeWarble,
    startTimesSec: [1.8, 6.4, 19.5, 24.2, 33],
    gain: 1.2,
    pan: -0.55,
  },
  {
    composeSong: composeWhistle,
    startTimesSec: [9.6, 13.4, 29.8],
    gain: 0.7,
    pan: 0.7,
  },
  {
    composeSong: composeTrill,
    startTimesSec: [4.3, 16.7, 27, 37.2],
    gain: 0.6,
    pan: 0.3,
  },
  { composeSong: composeCoo, startTimesSec: [11.2, 35], gain: 0.7, pan: -0.2 },
];

function addSong(track, random, { composeSong, gain, pan }, startSec) {
  let timeSec = startSec;
  for (const { durationSec, gapSec, contourHz } of composeSong(random)) {
    const note = applyEnvelope(
      createTone(durationSec, createCurve(durationSec, contourHz)),
      createCurve(durationSec, NOTE_LEVELS),
    );
    addWithReverb(track, random, note, {
      startSec: timeSec,
      gain: gain * random(0.65, 1),
      pan,
      ...FOREST_REVERB,
    });
    timeSec += durationSec + gapSec;
  }
}

/** A stronger gust is brighter, and rustles the leaves. */
function addWind(track, random) {
  const gusts = createModulation(random, 0.25, 0.35);
  const strongGusts = multiplyEnvelopes(gusts, gusts);
  const rustle = multiplyEnvelopes(
    strongGusts,
    createModulation(random, 22, 0.5),
  );
  addStereoNoise(track, random, {
    bandHz: [90, 420],
    gain: 0.8,
    envelope: gusts,
  });
  addStereoNoise(track, random, {
    bandHz: [500, 950],
    gain: 0.5,
    envelope: strongGusts,
    rightDelaySec: 0.6,
  });
  addStereoNoise(track, random, {
    bandHz: [2500, 6500],
    gain: 0.11,
    envelope: rustle,
    startSec: 0.4,
    rightDelaySec: 0.6,
  });
}

/** Wind in leaves, and four kinds of bird. */
export function addForest(track, random) {
  addWind(track, random);
  for (const bird of BIRDS) {
    bird.startTimesSec.forEach(startSec =>
      addSong(track, random, bird, startSec),
    );
  }
}
