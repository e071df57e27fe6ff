import { View } from 'react-native';
import { getRingAccent } from '../../../constants/timerAccents';
import { Celebration } from './Celebration';
import { Countdown } from './Countdown';
import { DialFace } from './DialFace';
import { DialLabels } from './DialLabels';
import { Ripple } from './Ripple';

const DIGIT_SIZE_RATIO = 0.235;

/** Stacks the layers of the dial. Only Countdown renders as the seconds pass. */
export const Dial = ({ timer, size }) => {
  const accent = getRingAccent(timer);
  const digitSize = Math.round(size * DIGIT_SIZE_RATIO);
  return (
    <View className="pointer-events-none" style={{ width: size, height: size }}>
      <Ripple
        size={size}
        color={accent.base}
        isRunning={timer.status === 'running'}
      />
      <DialFace size={size} accent={accent} />
      <Countdown
        timer={timer}
        size={size}
        digitSize={digitSize}
        accent={accent}
      />
      <DialLabels
        timer={timer}
        size={size}
        digitSize={digitSize}
        accent={accent}
      />
      <Celebration size={size} />
    </View>
  );
};
