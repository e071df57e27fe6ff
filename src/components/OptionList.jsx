import { View } from 'react-native';
import { COLORS } from '../constants/theme';
import { AppText } from './AppText';
import { ColorDot } from './ColorDot';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** A radio list. `options` are `{ value, label, color }`, and `color` is optional. */
export const OptionList = ({ label, options, value, onChange }) => (
  <View role="radiogroup" aria-label={label} className="gap-2">
    {options.map(option => {
      const isSelected = option.value === value;
      return (
        <Touchable
          key={String(option.value)}
          role="radio"
          label={option.label}
          aria-checked={isSelected}
          onPress={() => onChange(option.value)}
          className={`min-h-12 flex-row items-center gap-3 rounded-tile border px-4 py-2 ${
            isSelected
              ? 'border-primary bg-primary/10'
              : 'border-inset bg-inset'
          }`}
        >
          {option.color && <ColorDot color={option.color} />}
          <AppText weight="medium" className="flex-1">
            {option.label}
          </AppText>
          {isSelected && (
            <Icon name="check" size={16} color={COLORS.primaryLight} />
          )}
        </Touchable>
      );
    })}
  </View>
);
