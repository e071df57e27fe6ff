import { useStore } from 'zustand';
import { toClockText } from '../../src/rules/timeZones';
import { useNow } from './controls';

export const Chronometer = ({ clock, endsAt }) =>
  toClockText(Math.max(0, Math.ceil((endsAt - useNow(clock)) / 1000)));

/** Draws the delivered notifications, with working buttons. */
export const NotificationTray = ({
  services: { appState, clock, notifier },
}) => {
  const displayed = useStore(notifier.state, state => state.displayed);
  const openNotification = id => {
    notifier.dismiss(id);
    appState.setLocked(false);
    notifier.pressAction(id, 'open');
  };
  return displayed.map(({ id, content }) => (
    <div key={id} className="notification">
      <p>
        <b>{content.title}</b>{' '}
        {content.endsAt && (
          <Chronometer clock={clock} endsAt={content.endsAt} />
        )}
        <br />
        {content.body}
      </p>
      {content.actionId && (
        <a href="#" onClick={() => notifier.pressAction(id, content.actionId)}>
          {content.actionId}
        </a>
      )}
      <a href="#" onClick={() => openNotification(id)}>
        open
      </a>
    </div>
  ));
};
