import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { COLORS } from '../constants/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { useLiveRegion } from './useLiveRegion';

export const Stepper = ({
  label,
  value,
  min,
  max,
  formatValue = String,
  onChange,
}) => {
  const { t } = useTranslation();
  const liveRegionProps = useLiveRegion(formatValue(value));
  return (
    <View className="flex-row items-center">
      <IconButton
        label={t('common.decrease', { label })}
        icon="minus"
        color={COLORS.primaryLight}
        disabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <AppText
        size={18}
        weight="bold"
        className="min-w-10 px-2 text-center"
        {...liveRegionProps}
      >
        {formatValue(value)}
      </AppText>
      <IconButton
        label={t('common.increase', { label })}
        icon="plus"
        color={COLORS.primaryLight}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
};
