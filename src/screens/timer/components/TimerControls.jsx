import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { showUndoToast } from '../../../components/showToast';
import { COLORS } from '../../../constants/theme';
import { useApp } from '../../../context/appHooks';
import { getSessionMin } from '../../../rules/sessions';
import { isBlockActive, isBreak } from '../../../rules/timer';
import {
  canUndoReset,
  pauseTimer,
  resetTimer,
  resumeTimer,
  skipBreak,
  startTimer,
  undoReset,
} from '../../../store/timerActions';
import { PHASE_ACCENTS } from '../../../constants/timerAccents';
import { RoundControl } from './RoundControl';
import { SoundButton } from './SoundButton';

function getPrimaryControl(timer) {
  if (timer.status === 'running') {
    return {
      labelKey: 'timer.pause',
      icon: 'pause',
      color: COLORS.amber,
      action: pauseTimer,
    };
  }
  const playControl = { icon: 'play', color: PHASE_ACCENTS[timer.phase].base };
  if (timer.status === 'paused') {
    return { ...playControl, labelKey: 'timer.resume', action: resumeTimer };
  }
  const labelKey = isBreak(timer) ? 'timer.startBreak' : 'timer.start';
  return { ...playControl, labelKey, action: startTimer };
}

export const TimerControls = ({ timer, size }) => {
  const { t } = useTranslation();
  const app = useApp();
  const primary = getPrimaryControl(timer);

  const runWithHaptic = action => {
    app.services.haptics.trigger('light');
    return action(app);
  };

  const handleReset = () => {
    const reset = runWithHaptic(resetTimer);
    if (reset === null) {
      return;
    }
    const message = reset.session
      ? t('timer.resetKept', { count: getSessionMin(reset.session) })
      : t('timer.resetDiscarded');
    showUndoToast(message, {
      onUndo: () => undoReset(app, reset),
      canUndo: () => canUndoReset(app, reset),
    });
  };

  return (
    <View className="w-full flex-row justify-center">
      {isBreak(timer) ? (
        <RoundControl
          label={t('timer.skipBreak')}
          icon="skip"
          size={size}
          onPress={() => runWithHaptic(skipBreak)}
        />
      ) : (
        <RoundControl
          label={t('timer.reset')}
          icon="reset"
          size={size}
          disabled={!isBlockActive(timer)}
          onPress={handleReset}
        />
      )}
      <RoundControl
        label={t(primary.labelKey)}
        icon={primary.icon}
        size={size}
        fillColor={primary.color}
        onPress={() => runWithHaptic(primary.action)}
      />
      <SoundButton timer={timer} size={size} />
    </View>
  );
};
