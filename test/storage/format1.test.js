/**
 * The fixtures are what format 1 wrote. Never regenerate them: every later version
 * must open them.
 */
import { restoreBackup } from '../../src/store/dataActions';
import { readCurrentStreak } from '../../src/store/habitQueries';
import backupFixture from '../fixtures/format-1/backup.json';
import storageFixture from '../fixtures/format-1/storage.json';
import { createPhone } from '../support/testPhone';
import { pickBackupText, readUserTables } from '../support/userData';

const {
  settings: expectedSettings,
  timer: expectedTimer,
  ...expectedTables
} = backupFixture.data;

async function launchOffline(entries) {
  const phone = createPhone({
    time: '2026-01-07T12:00:00+01:00',
    timeZone: 'Europe/Berlin',
    entries,
  });
  await phone.setOnline(false);
  await phone.launchApp();
  return phone;
}

const openStoredData = () => launchOffline(Object.entries(storageFixture));

async function openBackupFile() {
  const phone = await launchOffline([]);
  const { backup } = await pickBackupText(phone, JSON.stringify(backupFixture));
  restoreBackup(phone.app, backup);
  return phone;
}

describe.each([
  ['stored data', openStoredData],
  ['backup file', openBackupFile],
])('the format 1 %s', (_, openFixture) => {
  test('opens whole', async () => {
    const phone = await openFixture();
    expect(readUserTables(phone)).toMatchObject(expectedTables);
    expect(phone.readTable('settings')).toMatchObject(expectedSettings);
    expect(phone.readTable('timer')).toMatchObject(expectedTimer);
    expect(phone.app.store.getUnreadableCount()).toBe(0);
  });

  test('keeps its 3-day streak', async () => {
    const phone = await openFixture();
    expect(readCurrentStreak(phone.app, phone.readTable('habits')[0])).toBe(3);
  });
});

test('the format 1 stored data keeps its paused block and its trial', async () => {
  const phone = await openStoredData();
  expect(phone.readTable('timer')).toMatchObject({
    status: 'paused',
    remainingMs: 1200000,
  });
  expect(phone.readTable('entitlement')).toMatchObject({
    isPro: true,
    source: 'trial',
  });
});
