import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { COLORS } from '../constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** `options` are `{ value, label, isLocked }`. A locked option still calls `onChange`. */
export const SegmentedControl = ({ label, options, value, onChange }) => {
  const { t } = useTranslation();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row rounded-control bg-inset/70 p-1"
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            accessibilityHint={
              option.isLocked ? t('common.needsPro') : undefined
            }
            onPress={() => onChange(option.value)}
            className="min-h-11 flex-1 flex-row items-center justify-center gap-1.5 rounded-tile"
            style={{
              backgroundColor: isSelected ? COLORS.primary : COLORS.transparent,
            }}
          >
            {option.isLocked && (
              <Icon name="lock" size={11} color={COLORS.amber} />
            )}
            <AppText
              size={15}
              weight="bold"
              color={isSelected ? COLORS.onAccent : COLORS.secondary}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
};
