import { startClockEffect } from './clockEffect';
import { startCompletionHapticEffect } from './completionHapticEffect';
import { startConsentEffect } from './consentEffect';
import { startEntitlementEffect } from './entitlementEffect';
import { startNetworkEffect } from './networkEffect';
import { startNotificationPermissionEffect } from './notificationPermissionEffect';
import { startReminderEffect } from './reminderEffect';
import { startSoundEffect } from './soundEffect';
import { startTimerNotificationEffect } from './timerNotificationEffect';
import { startWidgetEffect } from './widgetEffect';

/**
 * In dependency order. Each returns `{ stop }`, plus `waitUntilIdle` if a
 * background task must wait for it.
 */
const EFFECT_STARTERS = [
  startClockEffect,
  startNotificationPermissionEffect,
  startTimerNotificationEffect,
  startReminderEffect,
  startWidgetEffect,
  startSoundEffect,
  startCompletionHapticEffect,
  startNetworkEffect,
  startEntitlementEffect,
  startConsentEffect,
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
