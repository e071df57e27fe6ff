import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { PermissionBanner } from '../../../components/PermissionBanner';
import { TimeInput } from '../../../components/TimeInput';
import { ToggleRow } from '../../../components/ToggleRow';
import { DEFAULT_REMINDER_TIME } from '../../../constants/habitOptions';
import { useSetting } from '../../../context/appHooks';
import { toClockText, toMinuteOfDay } from '../../../rules/timeZones';

export const ReminderField = ({ reminderTime, onChange }) => {
  const { t } = useTranslation();
  const remindersOn = useSetting('remindersOn');
  const hasReminder = reminderTime !== null;
  return (
    <View className="gap-2">
      <ListGroup>
        <ToggleRow
          icon="bell"
          title={t('habits.editor.reminder')}
          subtitle={t('habits.editor.reminderHint')}
          isOn={hasReminder}
          onChange={isOn => onChange(isOn ? DEFAULT_REMINDER_TIME : null)}
        />
        {hasReminder && (
          <ListRow
            icon="clock"
            title={t('habits.editor.reminderTime')}
            control={
              <TimeInput
                label={t('habits.editor.reminderTime')}
                minuteOfDay={toMinuteOfDay(reminderTime)}
                onChange={minuteOfDay => onChange(toClockText(minuteOfDay))}
              />
            }
          />
        )}
      </ListGroup>
      {hasReminder &&
        (remindersOn ? (
          <PermissionBanner />
        ) : (
          <Notice message={t('habits.editor.remindersOff')} />
        ))}
    </View>
  );
};
