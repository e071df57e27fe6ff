import { millisecondsInMinute } from 'date-fns/constants';
import { v4 as createId } from 'uuid';
import { addDays } from '../rules/days';
import { createManualBlock, getManualBlockError } from '../rules/manualBlocks';
import { getWallClock } from '../rules/timeZones';
import { readClock } from './clockActions';
import { buildSessionRemoval, buildSessionUpsert } from './sessionChanges';

/** Time zones differ by up to 26 hours, so an overlapping row can be dated this much earlier. */
const MAX_DATE_DIFFERENCE = 2;

const saveSession = ({ store }, session) =>
  store.commit(buildSessionUpsert(store, session));

export const retagSession = (app, session, tagId) =>
  saveSession(app, { ...session, tagId });

/** Returns the fields of a default-length block that ends now. */
export function createBlockDraft({ store, runtime }) {
  const { now, timeZone } = runtime.getState();
  const plannedMin = store.read('settings').defaultFocusMin;
  const start = getWallClock(now - plannedMin * millisecondsInMinute, timeZone);
  return {
    id: createId(),
    ...start,
    plannedMin,
    tagId: store.read('timer').tagId,
  };
}

/** Returns 'saved', 'future', 'overlap' or 'failed'. */
export function addManualBlock(app, fields) {
  const { now, timeZone } = readClock(app);
  const block = createManualBlock(fields, timeZone);
  const sessions = app.store.readHistory(
    'sessions',
    addDays(fields.localDate, -MAX_DATE_DIFFERENCE),
  );
  const error = getManualBlockError(block, {
    sessions,
    timer: app.store.read('timer'),
    now,
  });
  return error ?? (saveSession(app, block) ? 'saved' : 'failed');
}

/** Returns the argument for `undoDeletion`, or null if the write failed. */
export function deleteSession({ store }, session) {
  const isSaved = store.commit(buildSessionRemoval(store, session));
  return isSaved
    ? {
        session,
        remainingRows: store.readHistory('sessions', session.localDate),
      }
    : null;
}

/** A deletion can be undone until the sessions change again. */
export const canUndoDeletion = ({ store }, { session, remainingRows }) =>
  store.readHistory('sessions', session.localDate) === remainingRows;

export const undoDeletion = (app, deletion) =>
  canUndoDeletion(app, deletion) && saveSession(app, deletion.session);
