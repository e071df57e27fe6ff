import { applyQuery } from './browser/applyQuery';
import { connectFiles } from './browser/files';
import { locale } from './browser/locale';
import { createLocalStorageMap } from './browser/localStorageMap';
import { createBrowserSound } from './browser/sound';
import { createStandIns } from './standIns/createStandIns';
import { AdBanner, ads } from './views/AdBanner';
import { LinearGradient } from './views/LinearGradient';
import { Slider } from './views/Slider';
import { TimePicker } from './views/TimePicker';

const NOTIFICATION_POLL_MS = 250;
const SERVICE_LATENCY_MS = 700;

/** Connects the stand-ins to the browser. `query` holds the page's URL parameters. */
export function createBrowserServices(query) {
  const createEntries = prefix =>
    query.has('history') ? new Map() : createLocalStorageMap(prefix);
  const appEntries = createEntries('ripen:');
  const standIns = createStandIns({
    appEntries,
    deviceEntries: createEntries('device:'),
    latencyMs: SERVICE_LATENCY_MS,
  });

  applyQuery(query, standIns, appEntries);
  connectFiles(standIns.files);
  document.addEventListener('visibilitychange', () =>
    standIns.appState.state.setState({ isHidden: document.hidden }),
  );
  setInterval(standIns.notifier.deliverDue, NOTIFICATION_POLL_MS);

  return {
    ...standIns,
    ads,
    locale,
    sound: createBrowserSound(standIns.clock),
    views: { AdBanner, LinearGradient, Slider, TimePicker },
  };
}
