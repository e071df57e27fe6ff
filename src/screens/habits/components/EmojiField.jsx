import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Field } from '../../../components/Field';
import { SevenColumnRow } from '../../../components/SevenColumnRow';
import { Touchable } from '../../../components/Touchable';
import { HABIT_ICON_ROWS } from '../../../constants/habitOptions';
import { ACCENTS, addOpacity, COLORS } from '../../../constants/theme';

const UNSELECTED_STYLE = {
  borderColor: COLORS.card,
  backgroundColor: COLORS.card,
};

export const EmojiField = ({ value, color, onChange }) => {
  const { t } = useTranslation();
  const { base } = ACCENTS[color];
  const selectedStyle = {
    borderColor: base,
    backgroundColor: addOpacity(base, 0.16),
  };
  const renderOption = emoji => (
    <Touchable
      key={emoji}
      role="radio"
      label={emoji}
      aria-checked={emoji === value}
      pressedScale={0.9}
      onPress={() => onChange(emoji)}
      className="h-12 flex-1 p-0.5"
    >
      <View
        className="flex-1 items-center justify-center rounded-tile border-2"
        style={emoji === value ? selectedStyle : UNSELECTED_STYLE}
      >
        <AppText size={21}>{emoji}</AppText>
      </View>
    </Touchable>
  );
  return (
    <Field label={t('habits.editor.icon')}>
      <View role="radiogroup" aria-label={t('habits.editor.icon')}>
        {HABIT_ICON_ROWS.map(row => (
          <SevenColumnRow key={row[0]}>{row.map(renderOption)}</SevenColumnRow>
        ))}
      </View>
    </Field>
  );
};
