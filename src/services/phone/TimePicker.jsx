import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { minutesInHour } from 'date-fns/constants';
import { Platform } from 'react-native';
import { COLORS } from '../../constants/theme';

/** iOS has an inline control. Android has a dialog, which `renderButton` opens. */
export const TimePicker = ({
  label,
  minuteOfDay,
  uses24HourClock,
  onChange,
  renderButton,
}) => {
  const options = {
    mode: 'time',
    // A fixed date in UTC keeps daylight saving and zone changes out of the value.
    timeZoneName: 'UTC',
    value: new Date(Date.UTC(2001, 0, 1, 0, minuteOfDay)),
    onValueChange: (_event, date) =>
      onChange(date.getUTCHours() * minutesInHour + date.getUTCMinutes()),
  };
  if (Platform.OS === 'android') {
    return renderButton(() =>
      DateTimePickerAndroid.open({ ...options, is24Hour: uses24HourClock }),
    );
  }
  return (
    <DateTimePicker
      {...options}
      accessibilityLabel={label}
      display="compact"
      themeVariant="dark"
      accentColor={COLORS.primaryLight}
    />
  );
};
