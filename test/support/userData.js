import {
  generateHistory,
  toStorageEntries,
} from '../../dev/sampleData/generateHistory';
import { pickBackup } from '../../src/store/dataActions';
import { exportBackup } from '../../src/store/exportActions';
import { launchPhone } from './testPhone';

const TIME = '2026-01-05T18:00:00Z';

export function launchWithHistory(name, options) {
  const tables = generateHistory(name, {
    now: Date.parse(TIME),
    timeZone: 'UTC',
  });
  return launchPhone({
    time: TIME,
    entries: toStorageEntries(tables),
    ...options,
  });
}

export const readUserTables = phone => ({
  tags: phone.readTable('tags'),
  habits: phone.readTable('habits'),
  sessions: phone.readHistory('sessions'),
  habitChecks: phone.readHistory('habitChecks'),
  insights: phone.readHistory('insights'),
});

export const getSharedFiles = phone =>
  phone.services.files.state.getState().sharedFiles;

export async function createBackupText(phone) {
  await exportBackup(phone.app);
  return getSharedFiles(phone)[0].text;
}

export function pickBackupText(phone, text, size = text.length) {
  phone.services.files.state.setState({
    openPicker: async () => ({ size, text: () => text }),
  });
  return pickBackup(phone.app);
}
