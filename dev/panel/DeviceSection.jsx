import { useStore } from 'zustand';
import { HISTORY_NAMES } from '../sampleData/generateHistory';
import { Section, StateSelect } from './controls';

const AUDIO_EVENTS = {
  'Call begins': 'interruptionBegan',
  'Call ends': 'interruptionEnded',
  'Unplug headphones': 'stopRequested',
};

function reinstallApp() {
  localStorage.clear();
  window.location.assign('/');
}

export const DeviceSection = ({ services: { appState, sound, storage } }) => {
  const isLocked = useStore(appState.state, state => state.isLocked);
  return (
    <Section title="Phone">
      <button onClick={() => appState.setLocked(!isLocked)}>
        {isLocked ? 'Unlock screen' : 'Lock screen'}
      </button>
      <button onClick={() => window.location.reload()}>Relaunch app</button>
      <button onClick={reinstallApp}>Fresh install</button>
      {HISTORY_NAMES.map(name => (
        <button
          key={name}
          onClick={() => window.location.assign(`/?history=${name}`)}
        >
          Load {name} data
        </button>
      ))}
      {Object.entries(AUDIO_EVENTS).map(([label, type]) => (
        <button key={type} onClick={() => sound.emitEvent({ type })}>
          {label}
        </button>
      ))}
      <StateSelect
        label="Storage writes"
        state={storage.state}
        field="writesUntilFailure"
        options={{ Succeed: Infinity, Fail: 0 }}
      />
    </Section>
  );
};
