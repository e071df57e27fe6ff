import { createStore } from 'zustand/vanilla';

const VISIBLE_MS = 4000;
const LONG_VISIBLE_MS = 8000;

/** AppToasts shows the request after the next render, when a closing sheet has unmounted. */
export const toastRequest = createStore(() => ({ options: null }));

const requestToast = options => toastRequest.setState({ options });

export const showToast = message =>
  requestToast({ type: 'success', text1: message, visibilityTime: VISIBLE_MS });

export const showErrorToast = message =>
  requestToast({
    type: 'error',
    text1: message,
    visibilityTime: LONG_VISIBLE_MS,
  });

/** The toast disappears early if a store change makes `canUndo()` false. */
export const showUndoToast = (message, { onUndo, canUndo }) =>
  requestToast({
    type: 'success',
    text1: message,
    visibilityTime: LONG_VISIBLE_MS,
    props: { onUndo, canUndo },
  });
