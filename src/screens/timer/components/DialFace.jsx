import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Blackout } from '../../../components/Blackout';
import { Gradient } from '../../../components/Gradient';
import { COLORS } from '../../../constants/theme';
import { EDGE_INSET, getRingGeometry } from './ringGeometry';

const TICK_COUNT = 60;
const TICK_WIDTH = 1.5;
const TICK_INSET = 20;

/** The full gradient ring and the face inside it. RingTrack covers the elapsed part. */
export const DialFace = memo(({ size, accent }) => {
  const { isLarge, strokeWidth, radius, center } = getRingGeometry(size);
  const tickRadius = radius - TICK_INSET;
  const tickSpacing = (2 * Math.PI * tickRadius) / TICK_COUNT;
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <View
        testID="ring-fill"
        className="absolute"
        style={{ inset: EDGE_INSET }}
      >
        <Gradient colors={[accent.light, accent.base]} borderRadius={center} />
      </View>
      <View
        className="absolute rounded-full bg-background"
        style={{ inset: strokeWidth - EDGE_INSET }}
      >
        <Blackout borderRadius={center} />
      </View>
      {isLarge && (
        <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
          <Circle
            cx={center}
            cy={center}
            r={tickRadius}
            fill="none"
            stroke={COLORS.border}
            strokeWidth={5}
            strokeDasharray={[TICK_WIDTH, tickSpacing - TICK_WIDTH]}
            strokeDashoffset={TICK_WIDTH / 2}
          />
        </Svg>
      )}
    </View>
  );
});
