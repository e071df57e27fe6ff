import { toClockText, toMinuteOfDay } from '../../src/rules/timeZones';

export const TimePicker = ({ label, minuteOfDay, onChange }) => (
  <input
    type="time"
    className="time-picker"
    aria-label={label}
    value={toClockText(minuteOfDay)}
    onChange={({ target }) =>
      target.value && onChange(toMinuteOfDay(target.value))
    }
  />
);
