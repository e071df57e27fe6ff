import Toast from 'react-native-toast-message';

const VISIBLE_MS = 3500;
const LONG_VISIBLE_MS = 8000;

// Deferred by one task, so that a sheet that is closing unmounts its toast host first.
const showDeferred = options => setTimeout(() => Toast.show(options), 0);

export const showToast = message =>
  showDeferred({ type: 'success', text1: message, visibilityTime: VISIBLE_MS });

export const showErrorToast = message =>
  showDeferred({
    type: 'error',
    text1: message,
    visibilityTime: LONG_VISIBLE_MS,
  });

/** The toast disappears early if a store change makes `canUndo()` false. */
export const showUndoToast = (message, { onUndo, canUndo }) =>
  showDeferred({
    type: 'success',
    text1: message,
    visibilityTime: LONG_VISIBLE_MS,
    props: { onUndo, canUndo },
  });
