/** A track is a [left, right] pair of signals, LOOP_SEC long. */
import {
  applyEnvelope,
  createNoise,
  LOOP_SEC,
  toFrameCount,
} from './signals.mjs';

const REFLECTION_COUNT = 120;
const PRE_DELAY_SEC = 0.015;
const REVERB_DECAY_DB = 40;

export const toGain = decibels => 10 ** (decibels / 20);

export const createTrack = () => [
  new Float32Array(toFrameCount(LOOP_SEC)),
  new Float32Array(toFrameCount(LOOP_SEC)),
];

/** Frames past the track's end wrap to its start. `pan` is from -1 (left) to 1 (right). */
export function addSignal(track, signal, { startSec = 0, gain, pan = 0 }) {
  const startFrame = toFrameCount(startSec);
  const angle = ((pan + 1) * Math.PI) / 4;
  [Math.cos(angle), Math.sin(angle)].forEach((panGain, channelIndex) => {
    const channel = track[channelIndex];
    for (let index = 0; index < signal.length; index++) {
      channel[(startFrame + index) % channel.length] +=
        signal[index] * gain * panGain;
    }
  });
}

/** Adds `signal` and random reflections of it, which decay over `reverbSec`. */
export function addWithReverb(track, random, signal, options) {
  const { startSec, gain, reverbSec, reflectionGain } = options;
  addSignal(track, signal, options);
  for (let index = 0; index < REFLECTION_COUNT; index++) {
    const fraction = random(0, 1);
    const decay = toGain(-REVERB_DECAY_DB * fraction);
    addSignal(track, signal, {
      startSec: startSec + PRE_DELAY_SEC + fraction * reverbSec,
      gain: gain * reflectionGain * decay * random(-1, 1),
      pan: random(-1, 1),
    });
  }
}

/** Adds independent noise to each channel. The right one starts `rightDelaySec` later. */
export function addStereoNoise(track, random, options) {
  const {
    bandHz,
    gain,
    envelope = () => 1,
    startSec = 0,
    durationSec = LOOP_SEC,
    rightDelaySec = 0,
  } = options;
  const createChannel = () =>
    applyEnvelope(createNoise(random, durationSec, bandHz), envelope);
  addSignal(track, createChannel(), { startSec, gain, pan: -1 });
  addSignal(track, createChannel(), {
    startSec: startSec + rightDelaySec,
    gain,
    pan: 1,
  });
}
