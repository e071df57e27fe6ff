import { createStore } from 'zustand/vanilla';

/** Records opened pages without loading them. */
export function createLinks() {
  const state = createStore(() => ({ openedUrl: null }));
  const incomingLinks = createStore(() => ({ url: null }));
  return {
    state,
    open: async openedUrl => state.setState({ openedUrl }),
    subscribe: listener => incomingLinks.subscribe(({ url }) => listener(url)),
    sendDeepLink: url => incomingLinks.setState({ url }),
  };
}
