import * as v from 'valibot';
import { isRealDate } from '../../rules/days';
import { MAX_HABIT_NAME_LENGTH } from '../../rules/habits';
import { getNameError } from '../../rules/names';
import { MAX_TAG_NAME_LENGTH } from '../../rules/tags';
import { FORMAT_VERSION } from './format';
import * as schemas from './schemas';

export const MAX_BACKUP_BYTES = 50 * 1000 * 1000;

const APP_ID = 'ripen';
const APP_ID_PATTERN = /"app"\s*:\s*"ripen"/;

// Consent, the insight quota and a block in progress belong to one phone and stay out.
const settingsSchema = v.pick(schemas.settingsSchema, [
  'dailyGoal',
  'defaultFocusMin',
  'longBreakEvery',
  'remindersOn',
  'soundVolume',
]);
const timerSchema = v.pick(schemas.timerFieldsSchema, [
  'focusCountInCycle',
  'tagId',
  'soundId',
]);

const limitNameLength = (rowSchema, maxLength) =>
  v.object({
    ...rowSchema.entries,
    name: v.pipe(
      v.string(),
      v.check(name => getNameError(name, maxLength) === null),
    ),
  });

const defineRows = (rowSchema, getKey = row => row.id) =>
  v.pipe(
    v.array(rowSchema),
    v.check(
      rows => new Set(rows.map(getKey)).size === rows.length,
      'Row keys must be unique',
    ),
  );

const defineHistoryRows = (rowSchema, getKey) =>
  v.pipe(
    defineRows(rowSchema, getKey),
    v.check(
      rows => [...new Set(rows.map(row => row.localDate))].every(isRealDate),
      'localDate must exist',
    ),
  );

const backupSchema = v.object({
  createdOn: schemas.localDate,
  data: v.object({
    settings: settingsSchema,
    timer: timerSchema,
    tags: defineRows(limitNameLength(schemas.tagSchema, MAX_TAG_NAME_LENGTH)),
    habits: defineRows(
      limitNameLength(schemas.habitSchema, MAX_HABIT_NAME_LENGTH),
    ),
    sessions: defineHistoryRows(schemas.sessionSchema),
    habitChecks: defineHistoryRows(
      schemas.habitCheckSchema,
      row => row.localDate + row.habitId,
    ),
    insights: defineHistoryRows(schemas.insightSchema),
  }),
});

export function buildBackupFile(store, today) {
  const data = {
    settings: v.parse(settingsSchema, store.read('settings')),
    timer: v.parse(timerSchema, store.read('timer')),
    tags: store.read('tags'),
    habits: store.read('habits'),
    sessions: store.readHistory('sessions'),
    habitChecks: store.readHistory('habitChecks'),
    insights: store.readHistory('insights'),
  };
  return {
    name: `ripen-backup-${today}.json`,
    mimeType: 'application/json',
    text: JSON.stringify({
      app: APP_ID,
      version: FORMAT_VERSION,
      createdOn: today,
      data,
    }),
  };
}

/** Returns `{ backup }`, or `{ error }` with 'truncated', 'foreign', 'newer' or 'damaged'. */
export function parseBackupFile(text) {
  // trim() also removes a byte order mark.
  const json = text.trim();
  let document;
  try {
    document = JSON.parse(json);
  } catch {
    return {
      error: json === '' || APP_ID_PATTERN.test(json) ? 'truncated' : 'foreign',
    };
  }
  if (document?.app !== APP_ID) {
    return { error: 'foreign' };
  }
  if (document.version !== FORMAT_VERSION) {
    return document.version > FORMAT_VERSION
      ? { error: 'newer' }
      : { error: 'damaged', path: 'version' };
  }
  const result = v.safeParse(backupSchema, document, { abortEarly: true });
  return result.success
    ? { backup: result.output }
    : { error: 'damaged', path: v.getDotPath(result.issues[0]) };
}
