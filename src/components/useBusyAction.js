import { useState } from 'react';

const waitForNextFrame = () =>
  new Promise(resolve => requestAnimationFrame(() => setTimeout(resolve, 0)));

/** Returns `[isBusy, runAction]`. The busy state is drawn before `action` blocks the thread. */
export function useBusyAction(action) {
  const [isBusy, setIsBusy] = useState(false);
  const runAction = async () => {
    setIsBusy(true);
    try {
      await waitForNextFrame();
      await action();
    } finally {
      setIsBusy(false);
    }
  };
  return [isBusy, runAction];
}
