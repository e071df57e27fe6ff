import {
  pauseTimer,
  resetTimer,
  resumeTimer,
  startTimer,
} from '../../src/store/timerActions';
import { launchPhone, MINUTE, SECOND } from '../support/testPhone';

let phone;
let notifier;
beforeEach(async () => {
  phone = await launchPhone();
  notifier = phone.services.notifier;
});

async function runAction(action) {
  action(phone.app);
  await phone.flushEffects();
}

test('launch does not prompt for permission', () => {
  expect(notifier.state.getState().promptCount).toBe(0);
});

test('the block runs while the permission prompt is unanswered', async () => {
  notifier.requestPermission = jest.fn(() => new Promise(() => {}));
  await runAction(startTimer);
  expect(notifier.requestPermission).toHaveBeenCalledTimes(1);
  expect(phone.readTable('timer').status).toBe('running');
});

test('permission is requested only once', async () => {
  await runAction(startTimer);
  await runAction(resetTimer);
  await phone.restartApp();
  await runAction(startTimer);
  expect(notifier.state.getState().promptCount).toBe(1);
});

test('granting permission in system settings schedules the running block', async () => {
  notifier.state.setState({ permission: 'denied' });
  await runAction(startTimer);
  await runAction(notifier.openSettings);
  expect(phone.getPending()).toMatchObject([{ id: 'timer:end' }]);
});

test.each([
  ['Pause', pauseTimer],
  ['Reset', resetTimer],
])('%s cancels the alert', async (_, action) => {
  await runAction(startTimer);
  await runAction(action);
  expect(phone.getPending()).toEqual([]);
});

test('settling a block does not cancel an alert that the system delivers late', async () => {
  await runAction(startTimer);
  const [endAlert] = phone.getPending();
  notifier.state.setState({
    pending: [{ ...endAlert, time: endAlert.time + 900 }],
  });
  await phone.suspendFor(25 * MINUTE);
  await phone.advanceTime(SECOND);
  expect(phone.getDisplayed()).toMatchObject([
    { content: { title: 'Focus block complete' } },
  ]);
});

test('an alert still pending a minute after its block is cancelled on return', async () => {
  await runAction(startTimer);
  const [endAlert] = phone.getPending();
  notifier.state.setState({
    pending: [{ ...endAlert, time: endAlert.time + 30 * MINUTE }],
  });
  await phone.suspendFor(26 * MINUTE);
  expect(phone.getPending()).toEqual([]);
});

test('starting the break dismisses the previous alert', async () => {
  await runAction(startTimer);
  await phone.suspendFor(25 * MINUTE);
  await runAction(startTimer);
  expect(phone.getDisplayed()).toMatchObject([{ id: 'timer:countdown' }]);
});

test('the lock-screen buttons work in a process started in the background', async () => {
  await runAction(startTimer);
  phone.services.appState.setLocked(true);
  phone.jumpClock(5 * MINUTE);
  await phone.restartApp();
  await notifier.pressAction('timer:countdown', 'pause');
  expect(phone.getDisplayed()).toMatchObject([
    { content: { body: 'Paused with 20:00 left' } },
  ]);

  await phone.restartApp();
  await notifier.pressAction('timer:countdown', 'resume');
  expect(phone.getPending()).toMatchObject([
    { time: phone.services.clock.getNow() + 20 * MINUTE },
  ]);
});

test.each([20, 21])(
  '%d fast taps with a slow notifier leave the matching alert',
  async tapCount => {
    await runAction(startTimer);
    notifier.state.setState({ delayMs: 130 });
    for (let index = 0; index < tapCount; index++) {
      await runAction(index % 2 === 0 ? pauseTimer : resumeTimer);
      await phone.advanceTime(70);
    }
    await phone.advanceTime(2 * SECOND);
    const { endsAt } = phone.readTable('timer');
    expect(phone.getPending().map(item => item.time)).toEqual(
      tapCount === 20 ? [endsAt] : [],
    );
  },
);

test('a notifier failure is reported', async () => {
  notifier.state.setState({ isFailing: true });
  await runAction(startTimer);
  expect(phone.getRuntime().failure.kind).toBe('notifications');
});
