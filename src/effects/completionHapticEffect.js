import { watchRuntime } from './subscriptions';

/** Vibrates when a block ends while the app is open, whichever screen shows. */
export const startCompletionHapticEffect = app => ({
  stop: watchRuntime(app, ['completion'], ({ completion, isForeground }) => {
    if (completion !== null && isForeground) {
      app.services.haptics.trigger('success');
    }
  }),
});
