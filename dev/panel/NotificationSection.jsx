import { useStore } from 'zustand';
import { formatInstant, Section, StateSelect } from './controls';
import { NotificationTray } from './NotificationTray';

const PERMISSIONS = {
  Allowed: 'granted',
  Denied: 'denied',
  'No exact alarms': 'inexact',
};
const LISTED_COUNT = 4;

export const NotificationSection = ({ services }) => {
  const { appState, clock, notifier } = services;
  const pending = useStore(notifier.state, state => state.pending);
  const soonest = pending.toSorted((first, second) => first.time - second.time);
  return (
    <Section title="Notifications">
      <StateSelect
        label="Permission"
        state={notifier.state}
        field="permission"
        options={PERMISSIONS}
        onChange={appState.leaveAndReturn}
      />
      <p>{pending.length} pending</p>
      <ul>
        {soonest.slice(0, LISTED_COUNT).map(({ id, time, content }) => (
          <li key={id}>
            {formatInstant(time, clock)}: {content.title}
          </li>
        ))}
      </ul>
      <NotificationTray services={services} />
    </Section>
  );
};
