import { useEffect, useState } from 'react';
import { useApp, useRuntime } from '../../../context/appHooks';
import { loadOffer } from '../../../store/billingActions';

const LOADING = { outcome: 'loading' };

/** Loads the store's offer, and loads it again when the connection changes. */
export function useOffer() {
  const app = useApp();
  const isOnline = useRuntime(state => state.isOnline);
  const [result, setResult] = useState(LOADING);
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    setResult(LOADING);
    loadOffer(app).then(nextResult => isCurrent && setResult(nextResult));
    return () => {
      isCurrent = false;
    };
  }, [app, isOnline, attemptCount]);

  return { ...result, reloadOffer: () => setAttemptCount(attemptCount + 1) };
}
