/** Resolves after `delayMs`. A delay of 0 needs no timer, so tests need not advance one. */
export const waitForDelay = delayMs =>
  delayMs === 0
    ? Promise.resolve()
    : new Promise(resolve => setTimeout(resolve, delayMs));
