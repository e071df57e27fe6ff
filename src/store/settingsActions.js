import { syncClock } from './clockActions';

export const buildSettingsChange = (store, fields) => ({
  table: 'settings',
  value: { ...store.read('settings'), ...fields },
});

export const updateSettings = ({ store }, fields) =>
  store.commit(buildSettingsChange(store, fields));

/** The new default also replaces a length that was chosen on the Timer screen. */
export function setDefaultFocusLength(app, defaultFocusMin) {
  const { store } = app;
  const isSaved = store.commit(
    buildSettingsChange(store, { defaultFocusMin }),
    {
      table: 'timer',
      value: { ...store.read('timer'), chosenFocusMin: null },
    },
  );
  return isSaved && syncClock(app);
}
