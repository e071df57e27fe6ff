import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useApp, useRuntime } from '../context/appHooks';
import { clearFailure } from '../store/runtimeActions';
import { showErrorToast } from './showToast';

/** Shows each reported failure. One from the background waits for the foreground. */
export const FailureToasts = () => {
  const { t } = useTranslation();
  const app = useApp();
  const failure = useRuntime(state =>
    state.isForeground ? state.failure : null,
  );
  useEffect(() => {
    if (failure !== null) {
      showErrorToast(t(`errors.${failure.kind}`));
      clearFailure(app);
    }
  }, [app, failure, t]);
  return null;
};
