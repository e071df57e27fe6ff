import { createCheckIndexReader } from './checkIndex';
import { createRuntime } from './createRuntime';
import { reportFailure } from './runtimeActions';
import { createStore } from './storage/createStore';

/** Returns the `app` object, which is the first argument of every action. */
export function createApp(services) {
  const runtime = createRuntime();

  function publishUnreadableCount() {
    store.flushWrites();
    runtime.setState({ unreadableCount: store.getUnreadableCount() });
  }

  const store = createStore(services.storage, {
    onWriteError: error => reportFailure({ runtime }, 'storage', error),
    // Reads happen during render, where writes and state updates are not allowed.
    onUnreadableValue: () => Promise.resolve().then(publishUnreadableCount),
  });
  const app = {
    services,
    store,
    runtime,
    readCheckIndex: createCheckIndexReader(store),
  };
  publishUnreadableCount();
  return app;
}
