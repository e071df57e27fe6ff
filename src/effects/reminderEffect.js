import i18n from '../localization/i18n';
import {
  listRemindedHabits,
  parseReminderId,
  planReminders,
  REMINDER_ID_PREFIX,
} from '../rules/reminders';
import { isHabitChecked } from '../store/habitCheckActions';
import { findRow } from '../utils/rows';
import { startNotificationSync } from './notificationSync';

function getReminderPlan(app, now) {
  const { store, runtime } = app;
  const remindedHabits = listRemindedHabits(
    store.read('habits'),
    store.read('settings'),
  );
  const isChecked = (habitId, localDate) =>
    isHabitChecked(app, habitId, localDate);
  const reminders = planReminders({
    remindedHabits,
    isChecked,
    now,
    timeZone: runtime.getState().timeZone,
  });
  const body = i18n.t('habits.reminderBody');
  return {
    notifications: reminders.map(({ id, time, habit }) => ({
      id,
      time,
      content: {
        kind: 'reminder',
        title: `${habit.icon} ${habit.name}`,
        body,
        actionId: 'done',
      },
    })),
    canStayPending: () => false,
    canStayDisplayed(id) {
      const { habitId, localDate } = parseReminderId(id);
      return (
        findRow(remindedHabits, habitId) !== undefined &&
        !isChecked(habitId, localDate)
      );
    },
  };
}

export const startReminderEffect = app =>
  startNotificationSync(app, {
    idPrefix: REMINDER_ID_PREFIX,
    tables: ['habits', 'habitChecks', 'settings'],
    getPlan: now => getReminderPlan(app, now),
  });
