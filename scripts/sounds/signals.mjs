/** Mono signal generators. A signal is a Float32Array at SAMPLE_RATE. */
import Fili from 'fili';

export const SAMPLE_RATE = 24000;
export const LOOP_SEC = 40;

const FILTER_WARM_UP_SEC = 0.5;

export const toFrameCount = seconds => Math.round(seconds * SAMPLE_RATE);

/** Evaluates `getSample(timeSec, index)` once for each frame, in order. */
function renderSignal(durationSec, getSample) {
  const signal = new Float32Array(toFrameCount(durationSec));
  for (let index = 0; index < signal.length; index++) {
    signal[index] = getSample(index / SAMPLE_RATE, index);
  }
  return signal;
}

export const applyEnvelope = (signal, getLevel) =>
  renderSignal(
    signal.length / SAMPLE_RATE,
    (timeSec, index) => signal[index] * getLevel(timeSec),
  );

export const getMeanSquare = signal =>
  signal.reduce((sum, sample) => sum + sample * sample, 0) / signal.length;

/** `stages` are Butterworth biquads: `{ type, frequencyHz, gainDb }`. */
export function createFilter(stages) {
  const calculator = new Fili.CalcCascades();
  const coefficients = stages.flatMap(({ type, frequencyHz, gainDb }) =>
    calculator[type]({
      order: 1,
      characteristic: 'butterworth',
      Fs: SAMPLE_RATE,
      Fc: frequencyHz,
      gain: gainDb,
    }),
  );
  return new Fili.IirFilter(coefficients);
}

/** Returns band-limited noise with an RMS of 1, whose end continues into its start. */
export function createNoise(random, durationSec, [lowHz, highHz]) {
  const noise = renderSignal(durationSec, () => random(-1, 1));
  const filter = createFilter([
    { type: 'highpass', frequencyHz: lowHz },
    { type: 'lowpass', frequencyHz: highHz },
  ]);
  // Gives the filter the state at frame 0 that it has after the last frame.
  filter.multiStep(noise.subarray(-toFrameCount(FILTER_WARM_UP_SEC)));
  filter.multiStep(noise, true);
  const rms = Math.sqrt(getMeanSquare(noise));
  return applyEnvelope(noise, () => 1 / rms);
}

/** Returns a sine wave whose frequency follows `getFrequencyHz(timeSec)`. */
export function createTone(durationSec, getFrequencyHz) {
  let phase = 0;
  return renderSignal(durationSec, timeSec => {
    phase += (2 * Math.PI * getFrequencyHz(timeSec)) / SAMPLE_RATE;
    return Math.sin(phase);
  });
}
