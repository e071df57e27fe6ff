import { ACCENTS } from './theme';

export const PHASE_ACCENTS = {
  focus: ACCENTS.green,
  short: ACCENTS.sky,
  long: ACCENTS.violet,
};

export const getRingAccent = timer =>
  timer.status === 'paused' ? ACCENTS.amber : PHASE_ACCENTS[timer.phase];
