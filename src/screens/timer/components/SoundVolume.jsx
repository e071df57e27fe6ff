import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MutedText, SectionLabel } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { addOpacity, COLORS } from '../../../constants/theme';
import { useApp, useRuntime, useSetting } from '../../../context/appHooks';
import { useFormat } from '../../../context/FormatProvider';
import {
  saveSoundVolume,
  setDraftSoundVolume,
} from '../../../store/soundActions';

const MAX_PERCENT = 100;
const STEP_PERCENT = 5;

export const SoundVolume = () => {
  const { t } = useTranslation();
  const app = useApp();
  const { formatPercent } = useFormat();
  const { Slider } = app.services.views;
  const isDragging = useRef(false);
  const savedVolume = useSetting('soundVolume');
  const draftVolume = useRuntime(state => state.draftSoundVolume);
  const percent = Math.round((draftVolume ?? savedVolume) * MAX_PERCENT);

  // The sheet can close during a drag.
  useEffect(() => () => setDraftSoundVolume(app, null), [app]);

  const handleSlidingStart = () => {
    isDragging.current = true;
  };

  const handleValueChange = nextPercent => {
    // A screen reader or a keyboard changes the value with no release event.
    const applyVolume = isDragging.current
      ? setDraftSoundVolume
      : saveSoundVolume;
    applyVolume(app, nextPercent / MAX_PERCENT);
  };

  const handleSlidingComplete = nextPercent => {
    isDragging.current = false;
    saveSoundVolume(app, nextPercent / MAX_PERCENT);
  };

  return (
    <View className="pt-2">
      <View className="flex-row items-center justify-between">
        <SectionLabel>{t('sound.volume')}</SectionLabel>
        <MutedText weight="medium" color={COLORS.secondary}>
          {formatPercent(percent)}
        </MutedText>
      </View>
      <View className="flex-row items-center gap-3">
        <Icon name="volumeLow" color={COLORS.muted} />
        <Slider
          accessibilityLabel={t('sound.volume')}
          value={percent}
          maximumValue={MAX_PERCENT}
          step={STEP_PERCENT}
          tapToSeek
          minimumTrackTintColor={COLORS.primary}
          maximumTrackTintColor={addOpacity(COLORS.muted, 0.6)}
          thumbTintColor={COLORS.primaryLight}
          style={styles.slider}
          onSlidingStart={handleSlidingStart}
          onValueChange={handleValueChange}
          onSlidingComplete={handleSlidingComplete}
        />
        <Icon name="volumeHigh" color={COLORS.muted} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({ slider: { flex: 1, height: 44 } });
