import { useTranslation } from 'react-i18next';
import { FOCUS_LENGTHS_MIN } from '../rules/timer';
import { SegmentedControl } from './SegmentedControl';

export const LengthPicker = ({ value, onChange }) => {
  const { t } = useTranslation();
  const options = FOCUS_LENGTHS_MIN.map(count => ({
    value: count,
    label: t('common.minutes', { count }),
  }));
  return (
    <SegmentedControl
      label={t('timer.length')}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
};
