import { act, fireEvent, screen } from '@testing-library/react-native';
import { pauseTimer, startTimer } from '../../src/store/timerActions';
import { pressControl, renderApp } from '../support/renderApp';
import { launchPhone, MINUTE } from '../support/testPhone';

let phone;
beforeEach(async () => {
  phone = await launchPhone();
  await renderApp(phone);
  await pressControl(phone, 'Sound: Off');
  await pressControl(phone, 'Rain', 'radio');
});

const getSlider = () => screen.getByLabelText('Volume');
const getSoundState = () => phone.services.sound.state.getState();
const finishBlock = () => phone.suspendFor(25 * MINUTE);

const runAction = action =>
  act(async () => {
    await action(phone.app);
    await phone.flushEffects();
  });

function dragSlider(percent) {
  fireEvent(getSlider(), 'slidingStart');
  fireEvent(getSlider(), 'valueChange', percent);
}

test.each([
  ['Plays when you start a focus block.', []],
  ['Playing until this block ends.', [startTimer]],
  ['Plays when you resume this block.', [startTimer, pauseTimer]],
  ['Plays when your next focus block starts.', [startTimer, finishBlock]],
])('the status reads "%s"', async (expectedText, actions) => {
  for (const action of actions) {
    await runAction(action);
  }
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a drag sets the volume with no storage write', () => {
  const writeSpy = jest.spyOn(phone.services.storage, 'set');
  dragSlider(30);
  expect(getSoundState().volume).toBe(0.3);
  expect(writeSpy).not.toHaveBeenCalled();
});

test('releasing the slider saves the volume', () => {
  dragSlider(30);
  fireEvent(getSlider(), 'slidingComplete', 30);
  expect(phone.readTable('settings').soundVolume).toBe(0.3);
});

test('a screen reader adjustment saves the volume', () => {
  fireEvent(getSlider(), 'valueChange', 75);
  expect(phone.readTable('settings').soundVolume).toBe(0.75);
});

test('a failed save returns the slider to the saved volume', () => {
  phone.failWritesAfter(0);
  dragSlider(30);
  fireEvent(getSlider(), 'slidingComplete', 30);
  expect(getSlider()).toHaveProp('value', 70);
});

test('closing the sheet during a drag restores the saved volume', async () => {
  dragSlider(30);
  await pressControl(phone, 'Close');
  expect(getSoundState().volume).toBe(0.7);
});

test('replaced tables change the sound and the volume', async () => {
  await runAction(startTimer);
  await runAction(({ store }) =>
    store.commit(
      { table: 'timer', value: { ...store.read('timer'), soundId: 'forest' } },
      {
        table: 'settings',
        value: { ...store.read('settings'), soundVolume: 0.2 },
      },
    ),
  );
  expect(getSoundState()).toMatchObject({
    request: { soundId: 'forest' },
    volume: 0.2,
  });
});
