import forest from '../../assets/sounds/forest.wav';
import library from '../../assets/sounds/library.wav';
import ocean from '../../assets/sounds/ocean.wav';
import rain from '../../assets/sounds/rain.wav';
import thunderstorm from '../../assets/sounds/thunderstorm.wav';
import { createSoundPlayer } from '../../src/services/soundPlayer';

const SOUND_URLS = { forest, library, ocean, rain, thunderstorm };

/** After a reload in mid-block, a browser allows no audio until the first click. */
async function waitForUserActivation() {
  if (!navigator.userActivation.hasBeenActive) {
    await new Promise(resolve =>
      window.addEventListener('click', resolve, { capture: true, once: true }),
    );
  }
}

const audio = {
  async createContext(options) {
    await waitForUserActivation();
    return new AudioContext(options);
  },
  async loadBuffer(context, soundId) {
    const response = await fetch(SOUND_URLS[soundId]);
    return context.decodeAudioData(await response.arrayBuffer());
  },
  setEndedHandler(source, handler) {
    source.onended = handler;
  },
};

/** The app's player on the browser's Web Audio. `emitEvent` simulates a system event. */
export function createBrowserSound(clock) {
  let sessionListener = null;
  const session = {
    activate(request, listener) {
      sessionListener = listener;
    },
    deactivate() {
      sessionListener = null;
    },
  };
  const player = createSoundPlayer({ audio, session, clock });
  // Time that the control panel skips does not pass on the audio clock.
  clock.state.subscribe(player.rescheduleStop);
  return { ...player, emitEvent: event => sessionListener?.(event) };
}
