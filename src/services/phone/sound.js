import { AudioContext } from 'react-native-audio-api';
import { createSoundPlayer } from '../soundPlayer';
import { clock } from './clock';
import { createSoundSession } from './soundSession';

const SOUND_ASSETS = {
  ocean: require('../../../assets/sounds/ocean.wav'),
  thunderstorm: require('../../../assets/sounds/thunderstorm.wav'),
  library: require('../../../assets/sounds/library.wav'),
  rain: require('../../../assets/sounds/rain.wav'),
  forest: require('../../../assets/sounds/forest.wav'),
};

const audio = {
  createContext: options => new AudioContext(options),
  loadBuffer: (context, soundId) =>
    context.decodeAudioData(SOUND_ASSETS[soundId]),
  setEndedHandler(source, handler) {
    source.onEnded = handler;
  },
};

export const sound = createSoundPlayer({
  audio,
  clock,
  session: createSoundSession(),
});
