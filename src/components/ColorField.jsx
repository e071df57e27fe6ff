import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ACCENT_NAMES, ACCENTS, COLORS } from '../constants/theme';
import { Field } from './Field';
import { Icon } from './Icon';
import { SevenColumnRow } from './SevenColumnRow';
import { Touchable } from './Touchable';

export const ColorField = ({ value, onChange }) => {
  const { t } = useTranslation();
  return (
    <Field label={t('common.color')}>
      <SevenColumnRow role="radiogroup" aria-label={t('common.color')}>
        {ACCENT_NAMES.map(name => (
          <Touchable
            key={name}
            role="radio"
            label={t(`common.colorName.${name}`)}
            aria-checked={name === value}
            pressedScale={0.9}
            onPress={() => onChange(name)}
            className="h-11 flex-1 items-center justify-center"
          >
            <View
              className="h-9 w-9 items-center justify-center rounded-full"
              style={{ backgroundColor: ACCENTS[name].base }}
            >
              {name === value && (
                <Icon name="check" size={16} color={COLORS.onAccent} />
              )}
            </View>
          </Touchable>
        ))}
      </SevenColumnRow>
    </Field>
  );
};
