import { INITIAL_TIMER, preparePhase } from '../rules/timer';
import { reportFailure } from './runtimeActions';
import { MAX_BACKUP_BYTES, parseBackupFile } from './storage/backupFile';

/** Resolves to the result of `parseBackupFile`, to `{ error }`, or to null if cancelled. */
export async function pickBackup(app) {
  try {
    const text = await app.services.files.pickText(MAX_BACKUP_BYTES);
    return text === null ? null : parseBackupFile(text);
  } catch (error) {
    return { error: error.code === 'tooLarge' ? 'tooLarge' : 'unreadable' };
  }
}

/** Clearing `insightRequest` makes a reply that is still on its way be dropped. */
const discardPendingWork = ({ runtime }) =>
  runtime.setState({ insightRequest: null, completion: null });

/** Replaces all user data in one commit. */
export function restoreBackup(app, backup) {
  const settings = { ...app.store.read('settings'), ...backup.data.settings };
  const timer = preparePhase(
    { ...INITIAL_TIMER, ...backup.data.timer },
    'focus',
    settings,
  );
  const tables = { ...backup.data, settings, timer };
  const isSaved = app.store.commit(
    ...Object.entries(tables).map(([table, value]) => ({ table, value })),
  );
  if (isSaved) {
    discardPendingWork(app);
  }
  return isSaved;
}

/** Effects then cancel the notifications, stop the sound and reset the widget. */
export async function deleteAllData(app) {
  discardPendingWork(app);
  if (!app.store.clearAllExcept('entitlement')) {
    return false;
  }
  app.runtime.setState({ unreadableCount: 0 });
  try {
    await app.services.files.deleteAll();
    return true;
  } catch (error) {
    reportFailure(app, 'deleteFiles', error);
    return false;
  }
}
