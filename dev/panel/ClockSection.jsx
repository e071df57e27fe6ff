import { millisecondsInMinute } from 'date-fns/constants';
import { formatInstant, Section, StateSelect, useNow } from './controls';

const JUMPS_MIN = {
  '−1 h': -60,
  '+1 min': 1,
  '+5 min': 5,
  '+25 min': 25,
  '+1 h': 60,
  '+1 day': 1440,
};

const TIME_ZONES = {
  "Browser's own": null,
  Berlin: 'Europe/Berlin',
  'New York': 'America/New_York',
  Seattle: 'America/Los_Angeles',
  Kolkata: 'Asia/Kolkata',
  Auckland: 'Pacific/Auckland',
};

export const ClockSection = ({ services: { clock } }) => (
  <Section title="Clock">
    <p>{formatInstant(useNow(clock), clock)}</p>
    {Object.entries(JUMPS_MIN).map(([label, minutes]) => (
      <button
        key={label}
        onClick={() => clock.moveBy(minutes * millisecondsInMinute)}
      >
        {label}
      </button>
    ))}
    <button onClick={() => clock.state.setState({ offsetMs: 0 })}>
      Real time
    </button>
    <StateSelect
      label="Time zone"
      state={clock.state}
      field="timeZone"
      options={TIME_ZONES}
    />
  </Section>
);
