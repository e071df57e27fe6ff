/** Synthesizes the soundscape loops into assets/sounds. */
import { writeFileSync } from 'node:fs';
import wavefile from 'wavefile';
import { addForest } from './loops/forest.mjs';
import { addLibrary } from './loops/library.mjs';
import { addOcean } from './loops/ocean.mjs';
import { addRain } from './loops/rain.mjs';
import { addThunderstorm } from './loops/thunderstorm.mjs';
import { measureLoudness } from './loudness.mjs';
import { createTrack, toGain } from './mixer.mjs';
import { createRandom } from './random.mjs';
import { SAMPLE_RATE } from './signals.mjs';

const OUTPUT_DIRECTORY = new URL('../../assets/sounds/', import.meta.url);
const TARGET_LUFS = -21;
const INT16_MAX = 32767;

const LOOPS = [
  { soundId: 'ocean', seed: 1, addLayers: addOcean },
  { soundId: 'thunderstorm', seed: 2, addLayers: addThunderstorm },
  { soundId: 'library', seed: 3, addLayers: addLibrary },
  { soundId: 'rain', seed: 4, addLayers: addRain },
  { soundId: 'forest', seed: 5, addLayers: addForest },
];

function normalizeLoudness(track) {
  const gain = toGain(TARGET_LUFS - measureLoudness(track));
  return track.map(channel => channel.map(sample => sample * gain));
}

function encodeMuLawWav(track) {
  const channels = track.map(channel =>
    channel.map(sample => Math.round(sample * INT16_MAX)),
  );
  const wav = new wavefile.WaveFile();
  wav.fromScratch(channels.length, SAMPLE_RATE, '16', channels);
  wav.toMuLaw();
  return wav.toBuffer();
}

for (const { soundId, seed, addLayers } of LOOPS) {
  const track = createTrack();
  addLayers(track, createRandom(seed));
  const bytes = encodeMuLawWav(normalizeLoudness(track));
  writeFileSync(new URL(`${soundId}.wav`, OUTPUT_DIRECTORY), bytes);
  console.log(`${soundId}.wav: ${bytes.length} bytes`);
}
