import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { pressControl, renderApp } from '../support/renderApp';
import { launchPhone, MINUTE, SECOND } from '../support/testPhone';
import { trackRenderedText } from '../support/trackRenderedText';

let phone;
let onRender;
beforeEach(async () => {
  phone = await launchPhone();
  onRender = jest.fn();
  await renderApp(phone, onRender);
  await pressControl(phone, 'Start');
});

async function runForOneMinute() {
  for (let second = 0; second < 60; second++) {
    await act(() => phone.advanceTime(SECOND));
  }
}

test('a running minute makes no storage write and no notifier call', async () => {
  const { storage, notifier } = phone.services;
  const methods = [
    'schedule',
    'display',
    'cancel',
    'dismiss',
    'listIds',
    'getPermission',
  ];
  const spies = [
    jest.spyOn(storage, 'set'),
    ...methods.map(name => jest.spyOn(notifier, name)),
  ];
  await runForOneMinute();
  expect(spies.flatMap(spy => spy.mock.calls)).toEqual([]);
});

test('a running minute renders only the countdown', async () => {
  const listRenderedText = trackRenderedText();
  await runForOneMinute();
  expect(listRenderedText()).toEqual(['24:00']);
});

test('a running minute renders nothing in the background', async () => {
  await act(async () => phone.services.appState.setLocked(true));
  onRender.mockClear();
  await runForOneMinute();
  expect(onRender).not.toHaveBeenCalled();
});

test('ring and digits agree on the first render after ten suspended minutes', () => {
  act(() => phone.services.appState.setLocked(true));
  phone.jumpClock(10 * MINUTE);
  act(() => phone.services.appState.setLocked(false));
  const { strokeDasharray, strokeDashoffset } = screen.getByTestId(
    'ring-track',
    { includeHiddenElements: true },
  ).props;
  expect(screen.getByRole('timer')).toHaveTextContent('15:00');
  expect(2 - strokeDashoffset / strokeDasharray[0]).toBeCloseTo(15 / 25);
});

test('Start gives a light haptic, and the end of the block a success haptic', async () => {
  const getLastHaptic = () => phone.services.haptics.state.getState().lastKind;
  expect(getLastHaptic()).toBe('light');
  phone.jumpClock(25 * MINUTE);
  await act(() => phone.advanceTime(SECOND));
  expect(getLastHaptic()).toBe('success');
});

test('VoiceOver is told of a phase change, but not of the seconds', async () => {
  const announce = jest
    .spyOn(AccessibilityInfo, 'announceForAccessibility')
    .mockClear();
  await runForOneMinute();
  await act(() => phone.suspendFor(24 * MINUTE));
  expect(announce.mock.calls).toEqual([['Short break. 1 of 4 blocks done']]);
});

test('a running minute renders nothing on another tab', async () => {
  await pressControl(phone, 'Habits', 'tab');
  await act(() => phone.advanceTime(SECOND));
  onRender.mockClear();
  await runForOneMinute();
  expect(onRender).not.toHaveBeenCalled();
});

test('a block is settled while another tab is open', async () => {
  await pressControl(phone, 'Stats', 'tab');
  phone.jumpClock(25 * MINUTE);
  await act(() => phone.advanceTime(SECOND));
  expect(screen.getByLabelText('Focused: 25m')).toBeOnTheScreen();
});
