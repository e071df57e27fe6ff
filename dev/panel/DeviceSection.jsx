import { useStore } from 'zustand';
import { Section, StateSelect } from './controls';

function reinstallApp() {
  localStorage.clear();
  window.location.reload();
}

export const DeviceSection = ({ services: { appState, storage } }) => {
  const isLocked = useStore(appState.state, state => state.isLocked);
  return (
    <Section title="Phone">
      <button onClick={() => appState.setLocked(!isLocked)}>
        {isLocked ? 'Unlock screen' : 'Lock screen'}
      </button>
      <button onClick={() => window.location.reload()}>Relaunch app</button>
      <button onClick={reinstallApp}>Fresh install</button>
      <StateSelect
        label="Storage writes"
        state={storage.state}
        field="writesUntilFailure"
        options={{ Succeed: Infinity, Fail: 0 }}
      />
    </Section>
  );
};
