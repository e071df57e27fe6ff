import { v4 as createId } from 'uuid';
import {
  dismissBreak,
  getResetSession,
  isBlockActive,
  pauseBlock,
  resetBlock,
  resumeBlock,
  setFocusLength,
  startBlock,
} from '../rules/timer';
import { syncClock } from './clockActions';
import { buildSessionRemoval, commitTimer } from './sessionChanges';

function getRuleContext({ store, runtime }) {
  const { now, timeZone } = runtime.getState();
  return { now, timeZone, settings: store.read('settings') };
}

/** Settles first, so a tap on the deadline cannot pause or reset a finished block. */
export function updateTimer(app, applyRule) {
  if (!syncClock(app)) {
    return false;
  }
  const timer = app.store.read('timer');
  const nextTimer = applyRule(timer, getRuleContext(app));
  return nextTimer === timer || commitTimer(app.store, nextTimer, null);
}

export const startTimer = app =>
  updateTimer(app, (timer, context) =>
    startBlock(timer, { ...context, blockId: createId() }),
  );

export const pauseTimer = app => updateTimer(app, pauseBlock);

export const resumeTimer = app => updateTimer(app, resumeBlock);

export const skipBreak = app => updateTimer(app, dismissBreak);

export const selectFocusLength = (app, minutes) =>
  updateTimer(app, (timer, context) => setFocusLength(timer, minutes, context));

export const selectTag = (app, tagId) =>
  updateTimer(app, timer => ({ ...timer, tagId }));

/** Returns the argument for `undoReset`, or null if nothing was reset. */
export function resetTimer(app) {
  if (!syncClock(app) || !isBlockActive(app.store.read('timer'))) {
    return null;
  }
  const context = getRuleContext(app);
  const previousTimer = app.store.read('timer');
  const session = getResetSession(previousTimer, context.now);
  const timer = resetBlock(previousTimer, context);
  return commitTimer(app.store, timer, session)
    ? { previousTimer, timer, session }
    : null;
}

/** A reset can be undone until the timer changes again. */
export const canUndoReset = (app, reset) =>
  app.store.read('timer') === reset.timer;

export function undoReset(app, reset) {
  if (!canUndoReset(app, reset)) {
    return false;
  }
  const changes = [{ table: 'timer', value: reset.previousTimer }];
  if (reset.session !== null) {
    changes.push(buildSessionRemoval(app.store, reset.session));
  }
  return app.store.commit(...changes) && syncClock(app);
}
