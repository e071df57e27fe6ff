import { readTier } from '../../src/store/billingActions';
import { deleteAllData } from '../../src/store/dataActions';
import { exportCsv } from '../../src/store/exportActions';
import { selectSound } from '../../src/store/soundActions';
import { startTimer } from '../../src/store/timerActions';
import { DAY, MINUTE } from '../support/testPhone';
import { getSharedFiles, launchWithHistory } from '../support/userData';

let phone;
beforeEach(async () => {
  phone = await launchWithHistory('demo', { plan: 'pro' });
  phone.appEntries.set('unreadable.tags.1', 'Private text');
  await phone.suspendFor(DAY);
  await exportCsv(phone.app);
  selectSound(phone.app, 'ocean');
  startTimer(phone.app);
  await phone.flushEffects();
});

describe('after Delete all data', () => {
  beforeEach(async () => {
    await deleteAllData(phone.app);
    await phone.advanceTime(MINUTE);
  });

  test('only the entitlement remains', () => {
    expect([...phone.appEntries.keys()]).toEqual(['entitlement']);
    expect(readTier(phone.app).isPro).toBe(true);
  });

  test('no notification is pending or displayed', () => {
    expect([...phone.getPending(), ...phone.getDisplayed()]).toEqual([]);
  });

  test('the timer and the sound have stopped', () => {
    expect(phone.readTable('timer').status).toBe('idle');
    expect(phone.services.sound.state.getState().request).toBeNull();
  });

  test('exported files are gone', () => {
    expect(getSharedFiles(phone)).toEqual([]);
  });

  test('the widget shows no data', () => {
    expect(
      phone.services.widget.getEntryAt(phone.services.clock.getNow()),
    ).toMatchObject({
      headline: 'Start focus',
      goalText: '0 / 4',
      habitsText: '0',
    });
  });
});

test('a crash after the first write still deletes everything', async () => {
  await phone.crashAfterWrites(1, () => deleteAllData(phone.app));
  expect([...phone.appEntries.values()].join()).not.toMatch(
    /Private text|Thesis|Meditate|"localDate"/,
  );
});

test('deletion works when storage is too full for new values', async () => {
  jest.spyOn(phone.services.storage, 'set').mockImplementation(() => {
    throw new Error('No space left on device');
  });
  expect(await deleteAllData(phone.app)).toBe(true);
  expect(phone.appEntries.size).toBe(0);
});
