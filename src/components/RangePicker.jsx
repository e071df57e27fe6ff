import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from './SegmentedControl';

/** Holds a range in days. A locked choice takes effect once `maxDayCount` allows it. */
export function useDayCount(maxDayCount) {
  const [requestedDayCount, setDayCount] = useState(7);
  return [Math.min(requestedDayCount, maxDayCount), setDayCount];
}

/** Ranges longer than `maxDayCount` show a lock and open the Paywall. */
export const RangePicker = ({ dayCounts, maxDayCount, value, onChange }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const options = dayCounts.map(dayCount => ({
    value: dayCount,
    label: t(`common.range.${dayCount}`),
    isLocked: dayCount > maxDayCount,
  }));
  const handleChange = dayCount => {
    onChange(dayCount);
    if (dayCount > maxDayCount) {
      navigation.navigate('Paywall', { reason: 'range' });
    }
  };
  return (
    <SegmentedControl
      label={t('common.range.label')}
      options={options}
      value={value}
      onChange={handleChange}
    />
  );
};
