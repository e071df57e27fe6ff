import { deleteAllData, restoreBackup } from '../../src/store/dataActions';
import { updateSettings } from '../../src/store/settingsActions';
import { addHabit } from '../support/builders';
import { launchPhone } from '../support/testPhone';
import {
  createBackupText,
  launchWithHistory,
  pickBackupText,
  readUserTables,
} from '../support/userData';

let backupText;
let backedUpTables;
let phone;

beforeAll(async () => {
  const sourcePhone = await launchWithHistory('demo', { plan: 'pro' });
  updateSettings(sourcePhone.app, {
    dailyGoal: 9,
    defaultFocusMin: 45,
    insightsUsedToday: 7,
  });
  backupText = await createBackupText(sourcePhone);
  backedUpTables = readUserTables(sourcePhone);
});

beforeEach(async () => {
  phone = await launchPhone();
});

async function restoreText(text) {
  const { backup } = await pickBackupText(phone, text);
  restoreBackup(phone.app, backup);
}

function editBackup(edit) {
  const document = JSON.parse(backupText);
  edit(document);
  return JSON.stringify(document);
}

test('backup, delete and restore give back equal tables on the heavy history', async () => {
  phone = await launchWithHistory('heavy');
  const expectedTables = readUserTables(phone);
  const text = await createBackupText(phone);
  await deleteAllData(phone.app);
  await restoreText(text);
  await phone.restartApp();
  expect(expectedTables.sessions.length).toBeGreaterThan(19000);
  expect(readUserTables(phone)).toEqual(expectedTables);
});

test('a backup has no entitlement, consent or quota', () => {
  expect(backupText).not.toMatch(
    /isPro|consent|insightsUsedToday|lastInsightDate|hasApproved/,
  );
});

test("a restore takes the backup's preferences and keeps this phone's quota", async () => {
  updateSettings(phone.app, { insightsUsedToday: 1 });
  await restoreText(backupText);
  expect(phone.readTable('settings')).toMatchObject({
    dailyGoal: 9,
    insightsUsedToday: 1,
  });
  expect(phone.readTable('timer').plannedMin).toBe(45);
});

test('a file saved with a BOM, CRLF and indentation restores the same', async () => {
  await restoreText(
    `\uFEFF${JSON.stringify(JSON.parse(backupText), null, '\t')}\n`.replaceAll(
      '\n',
      '\r\n',
    ),
  );
  expect(readUserTables(phone)).toEqual(backedUpTables);
});

test.each([0, 1, 2, 3, 4, 5, 6, 7, 8, 9])(
  'a crash after %d writes restores all or nothing',
  async writeCount => {
    addHabit(phone);
    const originalTables = readUserTables(phone);
    await phone.crashAfterWrites(writeCount, () => restoreText(backupText));
    expect(readUserTables(phone)).toEqual(
      writeCount === 0 ? originalTables : backedUpTables,
    );
  },
);

test.each([
  ['a cut-off file', () => backupText.slice(0, -200), 'truncated'],
  ['an empty file', () => '', 'truncated'],
  ['a CSV file', () => 'date,start\n', 'foreign'],
  ["another app's JSON", () => '{"version":1,"data":{}}', 'foreign'],
  ['the JSON value null', () => 'null', 'foreign'],
  [
    'a newer format',
    () => editBackup(document => (document.version = 2)),
    'newer',
  ],
])('%s is refused with its cause', async (_, getText, error) => {
  expect(await pickBackupText(phone, getText())).toEqual({ error });
});

test.each([
  ['a missing table', data => delete data.habits, 'data.habits'],
  [
    'an invalid timestamp',
    data => (data.sessions[9].endedAt = 'May 5'),
    'data.sessions.9.endedAt',
  ],
  [
    'a date that does not exist',
    data => (data.sessions[9].localDate = '2026-02-30'),
    'data.sessions',
  ],
  [
    'a repeated check',
    data => data.habitChecks.push(data.habitChecks[0]),
    'data.habitChecks',
  ],
  [
    'an overlong name',
    data => (data.tags[0].name = 'a'.repeat(31)),
    'data.tags.0.name',
  ],
])('a backup with %s is refused with its path', async (_, edit, path) => {
  const text = editBackup(document => edit(document.data));
  expect(await pickBackupText(phone, text)).toEqual({ error: 'damaged', path });
});

test('a file over 50 MB is refused', async () => {
  expect(await pickBackupText(phone, backupText, 50000001)).toEqual({
    error: 'tooLarge',
  });
});
