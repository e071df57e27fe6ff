import { startEffects } from './effects/startEffects';
import { combineCleanups } from './effects/subscriptions';
import { createApp } from './store/createApp';
import { handleNotificationAction } from './store/notificationActions';

/**
 * Opens the store and starts the effects. It needs no mounted screen, so notification
 * buttons work with the app closed. docs/architecture.md describes `services`.
 */
export function startApp(services) {
  const app = createApp(services);
  const effects = startEffects(app);

  // The system may end a background task as soon as this promise resolves.
  const unsubscribe = services.notifier.subscribe(async action => {
    handleNotificationAction(app, action);
    await effects.waitUntilIdle();
  });

  return { ...app, stop: combineCleanups(unsubscribe, effects.stop) };
}
