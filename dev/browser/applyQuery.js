import {
  generateHistory,
  HISTORY_NAMES,
  toStorageEntries,
} from '../sampleData/generateHistory';
import { PLAN_DAY_COUNTS } from '../standIns/billing';

function getOption(query, name, allowedValues) {
  const value = query.get(name);
  if (value !== null && !allowedValues.includes(value)) {
    throw new Error(
      `?${name}=${value} is not one of ${allowedValues.join(', ')}`,
    );
  }
  return value;
}

/** Sets up the stand-ins and the stored data from the page's URL parameters. */
export function applyQuery(
  query,
  { billing, clock, consent, network },
  appEntries,
) {
  const plan = getOption(query, 'plan', Object.keys(PLAN_DAY_COUNTS));
  if (plan !== null && plan !== billing.state.getState().plan) {
    billing.setPlan(plan);
  }
  network.state.setState({
    isOnline: getOption(query, 'network', ['online', 'offline']) !== 'offline',
  });
  const region = getOption(query, 'region', ['none', 'eea', 'us']);
  if (region !== null) {
    consent.state.setState({ region });
  }
  const historyName = getOption(query, 'history', ['empty', ...HISTORY_NAMES]);
  if (HISTORY_NAMES.includes(historyName)) {
    const seed = Number(query.get('seed') ?? 1);
    const tables = generateHistory(historyName, {
      now: clock.getNow(),
      timeZone: clock.getTimeZone(),
      seed,
    });
    toStorageEntries(tables).forEach(([key, text]) =>
      appEntries.set(key, text),
    );
  }
}
