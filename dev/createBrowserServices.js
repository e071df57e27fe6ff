import { createStandIns } from './standIns/createStandIns';
import { createLocalStorageMap } from './standIns/localStorageMap';
import { LinearGradient } from './views/LinearGradient';

const NOTIFICATION_POLL_MS = 250;

function getLocalePreferences() {
  const languageTag = navigator.language;
  const { hour12 } = new Intl.DateTimeFormat(languageTag, {
    hour: 'numeric',
  }).resolvedOptions();
  const { region } = new Intl.Locale(languageTag).maximize();
  return { languageTag, region, uses24HourClock: !hour12 };
}

/** Connects the stand-ins to the browser. `query` holds the page's URL parameters. */
export function createBrowserServices(query) {
  const isInMemory = query.has('history');
  const createEntries = prefix =>
    isInMemory ? new Map() : createLocalStorageMap(prefix);
  const standIns = createStandIns({
    appEntries: createEntries('ripen:'),
    deviceEntries: createEntries('device:'),
  });

  document.addEventListener('visibilitychange', () =>
    standIns.appState.state.setState({ isHidden: document.hidden }),
  );
  setInterval(standIns.notifier.deliverDue, NOTIFICATION_POLL_MS);

  return {
    ...standIns,
    locale: { getPreferences: getLocalePreferences },
    views: { LinearGradient },
  };
}
