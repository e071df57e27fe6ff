import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, MutedText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Sheet } from '../../../components/Sheet';
import { Touchable } from '../../../components/Touchable';
import { useFormat } from '../../../context/FormatProvider';
import { getMonthStart } from '../../../rules/days';
import { countDoneDays } from '../../../rules/habitCompletion';
import { groupBy } from '../../../utils/collections';
import { CalendarHeatmap } from './CalendarHeatmap';
import { MonthThumbnail } from './MonthThumbnail';

/** A year's days are too small to tap, so each month opens at full size in a sheet. */
export const YearHeatmap = ({ habit, habitDays }) => {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const [openMonthStart, setOpenMonthStart] = useState(null);
  const months = groupBy(habitDays, ({ day }) => getMonthStart(day));
  return (
    <Card
      title={t('habits.detail.pastYear')}
      note={t('habits.detail.tapMonth')}
    >
      <View className="-mx-1 flex-row flex-wrap">
        {[...months].map(([monthStart, monthDays]) => (
          <Touchable
            key={monthStart}
            label={t('habits.detail.monthSummary', {
              month: formatDay(monthStart, 'monthWithYear'),
              count: countDoneDays(monthDays),
            })}
            onPress={() => setOpenMonthStart(monthStart)}
            className="w-1/5 gap-1 p-1"
          >
            <MutedText size={12} weight="bold">
              {formatDay(monthStart, 'month')}
            </MutedText>
            <MonthThumbnail
              monthStart={monthStart}
              monthDays={monthDays}
              color={habit.color}
            />
          </Touchable>
        ))}
        <View accessible className="grow items-center justify-center pt-2">
          <AppText size={24} weight="bold">
            {countDoneDays(habitDays)}
          </AppText>
          <MutedText size={12}>
            {t('habits.detail.daysDone', { count: countDoneDays(habitDays) })}
          </MutedText>
        </View>
      </View>
      {months.has(openMonthStart) && (
        <Sheet
          title={formatDay(openMonthStart, 'monthWithYear')}
          onClose={() => setOpenMonthStart(null)}
        >
          <CalendarHeatmap
            habit={habit}
            habitDays={months.get(openMonthStart)}
          />
        </Sheet>
      )}
    </Card>
  );
};
