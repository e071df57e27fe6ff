import { readFileSync, statSync } from 'node:fs';
import { WaveFile } from 'wavefile';
import { measureLoudness } from '../../scripts/sounds/loudness.mjs';
import { getMeanSquare } from '../../scripts/sounds/signals.mjs';
import { SOUND_IDS } from '../../src/rules/soundscapes';
import { SOUND_SAMPLE_RATE } from '../../src/services/soundPlayer';

const FULL_SCALE = 32768;
const SEAM_WINDOW_FRAMES = SOUND_SAMPLE_RATE / 4;

const getPath = soundId => `${__dirname}/../../assets/sounds/${soundId}.wav`;
const getLevelDb = signal => 10 * Math.log10(getMeanSquare(signal));

/** Maps each byte to its sample. Under Jest, `fromMuLaw` takes seconds on a whole loop. */
function createMuLawTable() {
  const wav = new WaveFile();
  wav.fromScratch(1, SOUND_SAMPLE_RATE, '8m', [...Array(256).keys()]);
  wav.fromMuLaw();
  return wav.getSamples().map(sample => sample / FULL_SCALE);
}

function decodeLoop(soundId) {
  const { fmt, data, bitDepth } = new WaveFile(readFileSync(getPath(soundId)));
  const { numChannels: channelCount, sampleRate } = fmt;
  const table = createMuLawTable();
  const channels = Array.from({ length: channelCount }, (_, channelIndex) =>
    new Float32Array(data.samples.length / channelCount).map(
      (_sample, frame) =>
        table[data.samples[frame * channelCount + channelIndex]],
    ),
  );
  return { bitDepth, sampleRate, channels };
}

/** Returns the step across the seam as a multiple of the RMS step just after it. */
function getSeamStepRatio(channel) {
  const steps = channel
    .slice(0, SEAM_WINDOW_FRAMES)
    .map((sample, index) => channel[index + 1] - sample);
  return (
    Math.abs(channel[0] - channel.at(-1)) / Math.sqrt(getMeanSquare(steps))
  );
}

test('the loops total at most 10 MB', () => {
  const sizes = SOUND_IDS.map(soundId => statSync(getPath(soundId)).size);
  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThanOrEqual(10e6);
});

describe.each(SOUND_IDS)('%s', soundId => {
  let loop;
  beforeAll(() => {
    loop = decodeLoop(soundId);
  });

  test("is mu-law at the player's sample rate", () => {
    expect(loop.bitDepth).toBe('8m');
    expect(loop.sampleRate).toBe(SOUND_SAMPLE_RATE);
  });

  test('lasts at least 30 seconds', () => {
    expect(loop.channels[0].length / loop.sampleRate).toBeGreaterThanOrEqual(
      30,
    );
  });

  test('has the common loudness', () => {
    expect(measureLoudness(loop.channels)).toBeCloseTo(-21, 0);
  });

  test('peaks below -1 dBFS', () => {
    const limit = 10 ** (-1 / 20);
    for (const channel of loop.channels) {
      expect(
        channel.find(sample => sample > limit || sample < -limit),
      ).toBeUndefined();
    }
  });

  test('has no click at the seam', () => {
    for (const channel of loop.channels) {
      expect(getSeamStepRatio(channel)).toBeLessThan(3);
    }
  });

  test('keeps its level across the seam', () => {
    for (const channel of loop.channels) {
      const endDb = getLevelDb(channel.subarray(-SEAM_WINDOW_FRAMES));
      const startDb = getLevelDb(channel.subarray(0, SEAM_WINDOW_FRAMES));
      expect(Math.abs(startDb - endDb)).toBeLessThan(3);
    }
  });
});
