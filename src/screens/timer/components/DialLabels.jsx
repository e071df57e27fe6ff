import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { SpringIn } from '../../../components/SpringIn';
import { useLiveRegion } from '../../../components/useLiveRegion';
import { COLORS } from '../../../constants/theme';
import { useSetting } from '../../../context/appHooks';
import { useFormat } from '../../../context/FormatProvider';
import { getWallClock } from '../../../rules/timeZones';
import { getRingGeometry } from './ringGeometry';

const CAPTION_WIDTH_RATIO = 0.66;

function useCaption(timer) {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  const total = useSetting('longBreakEvery');
  // The interval can be lowered mid-cycle, below the count already reached.
  const completedCount = Math.min(timer.focusCountInCycle, total - 1);

  if (timer.status === 'running') {
    const { minuteOfDay } = getWallClock(timer.endsAt, timer.block.timeZone);
    return t('timer.endsAt', { time: formatTime(minuteOfDay) });
  }
  if (timer.status === 'paused') {
    return t('timer.paused');
  }
  if (timer.phase === 'long') {
    return t('timer.cycleComplete');
  }
  if (timer.phase === 'short') {
    return t('timer.blocksDone', { count: completedCount, total });
  }
  return timer.status === 'finished'
    ? t('timer.breakOver')
    : t('timer.blockInCycle', { number: completedCount + 1, total });
}

/** The phase above the digits and the status below them. */
export const DialLabels = ({ timer, size, digitSize, accent }) => {
  const { t } = useTranslation();
  const { isLarge } = getRingGeometry(size);
  const phaseName = t(`timer.phase.${timer.phase}`);
  const caption = useCaption(timer);
  const liveRegionProps = useLiveRegion(`${phaseName}. ${caption}`);
  const isPaused = timer.status === 'paused';
  return (
    <View
      className="absolute inset-0 items-center"
      style={{ gap: digitSize * 1.15 }}
      {...liveRegionProps}
    >
      <View className="flex-1 items-center justify-end gap-1">
        {timer.status === 'finished' && (
          <SpringIn>
            <Icon name="checkCircle" size={size * 0.09} color={accent.light} />
          </SpringIn>
        )}
        <AppText size={isLarge ? 17 : 13} weight="bold" color={accent.light}>
          {phaseName}
        </AppText>
      </View>
      <View className="flex-1" style={{ maxWidth: size * CAPTION_WIDTH_RATIO }}>
        <AppText
          size={isLarge ? 15 : 12}
          weight={isPaused ? 'bold' : 'regular'}
          color={isPaused ? accent.base : COLORS.muted}
          className="text-center"
        >
          {caption}
        </AppText>
      </View>
    </View>
  );
};
