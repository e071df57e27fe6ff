import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import Toast from 'react-native-toast-message';
import { useStore } from 'zustand';
import { useApp, useRuntime } from '../context/appHooks';
import { clearFailure } from '../store/runtimeActions';
import { showErrorToast, toastRequest } from './showToast';
import { ToastHost } from './ToastHost';

/**
 * Shows requested toasts and reported failures. A failure in the background waits
 * for the foreground.
 */
export const AppToasts = () => {
  const { t } = useTranslation();
  const app = useApp();
  const failure = useRuntime(state =>
    state.isForeground ? state.failure : null,
  );
  const options = useStore(toastRequest, request => request.options);

  useEffect(() => {
    if (failure !== null) {
      showErrorToast(t(`errors.${failure.kind}`));
      clearFailure(app);
    }
  }, [app, failure, t]);

  useEffect(() => {
    if (options !== null) {
      // Reads the store again, so that a failure from the same render takes precedence.
      Toast.show(toastRequest.getState().options);
      toastRequest.setState({ options: null });
    }
  }, [options]);

  return <ToastHost />;
};
