import { act, screen } from '@testing-library/react-native';
import { addHabit } from '../support/builders';
import { pressControl, renderApp } from '../support/renderApp';
import { HOUR, launchPhone, SECOND } from '../support/testPhone';
import { trackRenderedText } from '../support/trackRenderedText';

afterEach(() => jest.restoreAllMocks());

test('checking one of 50 habits renders no other card', async () => {
  const phone = await launchPhone({ plan: 'pro' });
  for (let number = 1; number <= 50; number++) {
    addHabit(phone, { name: `Habit ${number}` });
  }
  await renderApp(phone);
  await pressControl(phone, 'Habits', 'tab');
  await act(() => phone.advanceTime(SECOND));
  const listRenderedText = trackRenderedText();
  await pressControl(phone, 'Habit 3', 'checkbox');
  expect(listRenderedText().filter(text => /^Habit \d+$/.test(text))).toEqual([
    'Habit 3',
  ]);
});

test('the habit list left open over midnight shows the new day', async () => {
  const phone = await launchPhone({ time: '2026-01-05T23:59:55Z' });
  addHabit(phone, { name: 'Read' });
  await renderApp(phone);
  await pressControl(phone, 'Habits', 'tab');
  await pressControl(phone, 'Read', 'checkbox');
  await act(() => phone.advanceTime(5 * SECOND));
  expect(screen.getByRole('checkbox', { name: 'Read' })).not.toBeChecked();
});

test('a reminder tapped before any screen is mounted opens its habit', async () => {
  const phone = await launchPhone({ time: '2026-01-05T08:00:00Z' });
  addHabit(phone, { name: 'Read', icon: '📚', reminderTime: '09:00' });
  await phone.flushEffects();
  await phone.suspendFor(HOUR);
  await phone.services.notifier.pressAction(phone.getDisplayed()[0].id, 'open');
  await renderApp(phone);
  expect(screen.getByRole('heading', { name: '📚 Read' })).toBeOnTheScreen();
});

test('a screen that throws offers a way back, with the block still running', async () => {
  const phone = await launchPhone();
  await renderApp(phone);
  await pressControl(phone, 'Start');
  jest.spyOn(console, 'error').mockImplementation(() => {});
  phone.services.coach.isAvailable = () => {
    throw new Error('Simulated render failure');
  };
  await pressControl(phone, 'Insights', 'tab');
  await pressControl(phone, 'Back to Timer');
  expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
});

test('a build without a key says that the coach is unavailable', async () => {
  const phone = await launchPhone();
  phone.services.coach.state.setState({ behavior: 'noKey' });
  await renderApp(phone);
  await pressControl(phone, 'Insights', 'tab');
  expect(screen.getByText(/The coach is unavailable/)).toBeOnTheScreen();
});

test('translation syntax in a name stays text', async () => {
  const name = '$t(common.save) {{name}} $&';
  const phone = await launchPhone();
  addHabit(phone, { name, active: false });
  await renderApp(phone);
  await pressControl(phone, 'Habits', 'tab');
  expect(
    screen.getByRole('button', { name: `Restore ${name}` }),
  ).toBeOnTheScreen();
});
