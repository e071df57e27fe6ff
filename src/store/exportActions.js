import { buildHabitChecksCsv, buildSessionsCsv } from '../rules/csvExport';
import { reportFailure } from './runtimeActions';
import { buildBackupFile } from './storage/backupFile';

const shareFiles = (app, files) =>
  app.services.files
    .share(files)
    .catch(error => reportFailure(app, 'export', error));

export function exportCsv(app) {
  const { store } = app;
  return shareFiles(app, [
    buildSessionsCsv(store.readHistory('sessions'), store.read('tags')),
    buildHabitChecksCsv(store.readHistory('habitChecks'), store.read('habits')),
  ]);
}

export const exportBackup = app =>
  shareFiles(app, [buildBackupFile(app.store, app.runtime.getState().today)]);
