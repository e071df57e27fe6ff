import { useApp } from '../context/appHooks';
import { useFormat } from '../context/FormatProvider';
import { Button } from './Button';

/** Edits a minute of the day with the platform's time picker. */
export const TimeInput = ({ label, minuteOfDay, onChange }) => {
  const { TimePicker } = useApp().services.views;
  const { formatTime, uses24HourClock } = useFormat();
  return (
    <TimePicker
      label={label}
      minuteOfDay={minuteOfDay}
      uses24HourClock={uses24HourClock}
      onChange={onChange}
      renderButton={openDialog => (
        <Button
          variant="secondary"
          label={formatTime(minuteOfDay)}
          onPress={openDialog}
        />
      )}
    />
  );
};
