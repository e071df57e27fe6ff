import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { COLORS } from '../../../constants/theme';
import { SOUND_IDS } from '../../../rules/soundscapes';

const TILE_VALUES = [...SOUND_IDS, null];

const SoundTile = ({ soundId, isSelected, onPress }) => {
  const { t } = useTranslation();
  const name = t(`sound.names.${soundId ?? 'off'}`);
  return (
    <Touchable
      role="radio"
      label={name}
      aria-checked={isSelected}
      onPress={onPress}
      className={`min-w-[31%] grow items-center gap-2 rounded-tile border px-1 py-4 ${
        isSelected ? 'border-primary bg-primary/10' : 'border-inset bg-inset'
      }`}
    >
      <Icon
        name={soundId ?? 'volumeOff'}
        size={24}
        color={isSelected ? COLORS.primaryLight : COLORS.muted}
      />
      <AppText
        size="xs"
        weight="medium"
        color={isSelected ? COLORS.primaryLight : COLORS.text}
      >
        {name}
      </AppText>
    </Touchable>
  );
};

/** Three columns, which wrap to fewer when enlarged text needs the width. */
export const SoundTiles = ({ value, onChange }) => {
  const { t } = useTranslation();
  return (
    <View
      role="radiogroup"
      aria-label={t('sound.sheetTitle')}
      className="flex-row flex-wrap gap-2"
    >
      {TILE_VALUES.map(soundId => (
        <SoundTile
          key={String(soundId)}
          soundId={soundId}
          isSelected={soundId === value}
          onPress={() => onChange(soundId)}
        />
      ))}
    </View>
  );
};
