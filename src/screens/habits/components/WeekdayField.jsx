import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Field } from '../../../components/Field';
import { SevenColumnRow } from '../../../components/SevenColumnRow';
import { Touchable } from '../../../components/Touchable';
import { ACCENTS, COLORS } from '../../../constants/theme';
import { useFormat } from '../../../context/FormatProvider';
import { listWeekdays } from '../../../rules/days';
import { includesWeekday, toggleWeekday } from '../../../rules/habitSchedule';

export const WeekdayField = ({ days, color, error, onChange }) => {
  const { t } = useTranslation();
  const { firstWeekday, formatWeekday } = useFormat();
  return (
    <Field label={t('habits.editor.days')} error={error}>
      <SevenColumnRow>
        {listWeekdays(firstWeekday).map(weekday => {
          const isSelected = includesWeekday(days, weekday);
          return (
            <Touchable
              key={weekday}
              role="checkbox"
              label={formatWeekday(weekday)}
              aria-checked={isSelected}
              pressedScale={0.9}
              onPress={() => onChange(toggleWeekday(days, weekday))}
              className="h-11 flex-1 items-center justify-center"
            >
              <View
                className="h-10 w-10 items-center justify-center rounded-full"
                style={{
                  backgroundColor: isSelected
                    ? ACCENTS[color].base
                    : COLORS.inset,
                }}
              >
                <AppText
                  size={15}
                  weight="bold"
                  color={isSelected ? COLORS.onAccent : COLORS.muted}
                >
                  {formatWeekday(weekday, 'weekdayNarrow')}
                </AppText>
              </View>
            </Touchable>
          );
        })}
      </SevenColumnRow>
    </Field>
  );
};
