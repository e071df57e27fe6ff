import { Section, useNow } from './controls';
import { Chronometer } from './NotificationTray';

export const WidgetSection = ({
  services: { appState, clock, links, widget },
}) => {
  const entry = widget.getEntryAt(useNow(clock));
  if (!entry) {
    return null;
  }
  const handleClick = () => {
    appState.setLocked(false);
    links.sendDeepLink(entry.link);
  };
  return (
    <Section title="Home screen widget">
      <a href="#" className="widget" aria-label="Widget" onClick={handleClick}>
        <span style={{ color: entry.accentColor }}>
          {entry.title}
          <strong>
            {entry.endsAt ? (
              <Chronometer clock={clock} endsAt={entry.endsAt} />
            ) : (
              entry.headline
            )}
          </strong>
        </span>
        <span>
          {entry.goalText} {entry.goalLabel}
          <br />
          {entry.habitsText} {entry.habitsLabel}
        </span>
      </a>
    </Section>
  );
};
