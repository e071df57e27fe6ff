import { secondsInMinute } from 'date-fns/constants';
import { useEffect, useRef } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { COLORS } from '../../../constants/theme';
import { useApp, useWhileFocused } from '../../../context/appHooks';
import { getRemainingSec, isBlockActive } from '../../../rules/timer';
import { toClockText } from '../../../rules/timeZones';
import { RingSweep, RingTrack } from './RingTrack';

const TABULAR_DIGITS = { fontVariant: ['tabular-nums'] };

/** The digits and the ring, both drawn from one reading of the clock. */
export const Countdown = ({ timer, size, digitSize, accent }) => {
  const { runtime } = useApp();
  const remainingSec = useWhileFocused(runtime, () =>
    getRemainingSec(timer, runtime.getState().now),
  );
  const remainingRatio = remainingSec / (timer.plannedMin * secondsInMinute);
  const lastDrawnRatio = useRef(remainingRatio);
  useEffect(() => {
    lastDrawnRatio.current = remainingRatio;
  }, [remainingRatio]);

  return (
    <View className="absolute inset-0 items-center justify-center">
      {isBlockActive(timer) ? (
        <RingTrack
          size={size}
          accent={accent}
          remainingRatio={remainingRatio}
        />
      ) : (
        <RingSweep
          size={size}
          accent={accent}
          initialRatio={lastDrawnRatio.current}
        />
      )}
      <AppText
        role="timer"
        size={digitSize}
        weight="bold"
        color={timer.status === 'paused' ? COLORS.muted : COLORS.text}
        allowFontScaling={false}
        style={TABULAR_DIGITS}
      >
        {toClockText(remainingSec)}
      </AppText>
    </View>
  );
};
