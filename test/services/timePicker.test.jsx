import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Button, Platform } from 'react-native';
import { TimePicker } from '../../src/services/phone/TimePicker';

const PICKED_TIME = Date.UTC(2001, 0, 1, 18, 30);

afterEach(() => jest.restoreAllMocks());

test('the iOS picker reports a minute of the day', () => {
  const onChange = jest.fn();
  render(<TimePicker label="Time" minuteOfDay={540} onChange={onChange} />);
  fireEvent(screen.getByLabelText('Time'), 'change', {
    nativeEvent: { timestamp: PICKED_TIME },
  });
  expect(onChange).toHaveBeenCalledWith(18 * 60 + 30);
});

test('the Android button opens the dialog at the current value', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const openSpy = jest
    .spyOn(DateTimePickerAndroid, 'open')
    .mockImplementation(() => {});
  const renderButton = openDialog => (
    <Button title="09:00" onPress={openDialog} />
  );
  render(
    <TimePicker
      minuteOfDay={540}
      uses24HourClock
      renderButton={renderButton}
    />,
  );
  fireEvent.press(screen.getByRole('button'));
  expect(openSpy.mock.calls[0][0]).toMatchObject({
    mode: 'time',
    timeZoneName: 'UTC',
    is24Hour: true,
    value: new Date('2001-01-01T09:00Z'),
  });
});
