/** The timer transitions that the passage of time causes, without a tap. */
import { millisecondsInHour } from 'date-fns/constants';
import { isBreak, preparePhase, toSession } from './timer';

/** After this long unused, a break offer and a chosen length expire. */
const IDLE_TIMEOUT_MS = 6 * millisecondsInHour;

function getNextPhase(timer, settings) {
  if (isBreak(timer)) {
    return { phase: 'focus', focusCountInCycle: timer.focusCountInCycle };
  }
  const focusCount = timer.focusCountInCycle + 1;
  return focusCount >= settings.longBreakEvery
    ? { phase: 'long', focusCountInCycle: 0 }
    : { phase: 'short', focusCountInCycle: focusCount };
}

function finishBlock(timer, settings) {
  const { phase, focusCountInCycle } = getNextPhase(timer, settings);
  return {
    ...preparePhase(timer, phase, settings),
    status: 'finished',
    focusCountInCycle,
    completedMin: timer.plannedMin,
    idleSince: timer.endsAt,
  };
}

function settleInactiveTimer(timer, { now, settings }) {
  if (timer.idleSince !== null && now - timer.idleSince >= IDLE_TIMEOUT_MS) {
    const clearedTimer = { ...timer, chosenFocusMin: null, idleSince: null };
    return preparePhase(clearedTimer, 'focus', settings);
  }
  const preparedTimer = preparePhase(timer, timer.phase, settings);
  return preparedTimer.plannedMin === timer.plannedMin ? timer : preparedTimer;
}

/** Moves `endsAt` with a clock that was set back, preserving the remaining time. */
function correctClockSetback(timer, { now, previousNow }) {
  const resumedAt = timer.endsAt - timer.remainingMs;
  const latestKnownTime = Math.max(
    resumedAt,
    Math.min(previousNow, timer.endsAt),
  );
  if (now >= latestKnownTime) {
    return timer;
  }
  const remainingMs = timer.endsAt - latestKnownTime;
  return { ...timer, remainingMs, endsAt: now + remainingMs };
}

function trackTimeZone(timer, { timeZone }) {
  return timer.block.timeZone === timeZone
    ? timer
    : { ...timer, block: { ...timer.block, timeZone } };
}

/**
 * Brings `timer` up to `context.now`. `context.previousNow` is the clock's previous
 * reading. Returns the same timer object if nothing changed, and the session row
 * of a block that reached its end.
 */
export function settleTimer(timer, context) {
  if (timer.status === 'paused') {
    return { timer, session: null };
  }
  if (timer.status !== 'running') {
    return { timer: settleInactiveTimer(timer, context), session: null };
  }
  if (context.now < timer.endsAt) {
    const correctedTimer = correctClockSetback(timer, context);
    return { timer: trackTimeZone(correctedTimer, context), session: null };
  }
  return {
    timer: settleInactiveTimer(finishBlock(timer, context.settings), context),
    session: toSession(timer, timer.endsAt),
  };
}
