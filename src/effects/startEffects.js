import { startClockEffect } from './clockEffect';
import { startCompletionHapticEffect } from './completionHapticEffect';
import { startNotificationPermissionEffect } from './notificationPermissionEffect';
import { startTimerNotificationEffect } from './timerNotificationEffect';

/** In dependency order. Each returns `{ stop }`, plus `waitUntilIdle` if a background task must wait for it. */
const EFFECT_STARTERS = [
  startClockEffect,
  startNotificationPermissionEffect,
  startTimerNotificationEffect,
  startCompletionHapticEffect,
];

export function startEffects(app) {
  const effects = EFFECT_STARTERS.map(startEffect => startEffect(app));
  return {
    stop: () => effects.forEach(effect => effect.stop()),
    async waitUntilIdle() {
      for (const effect of effects) {
        await effect.waitUntilIdle?.();
      }
    },
  };
}
