import { StyleSheet } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle, Defs, LinearGradient, Stop } from 'react-native-svg';
import { COLORS } from '../../../constants/theme';
import { EDGE_INSET, getRingGeometry } from './ringGeometry';
import { useMountProgress } from './useMountProgress';

const SWEEP_DURATION_MS = 600;

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

function getTrackProps({ circumference }, remainingRatio) {
  'worklet';
  return { strokeDashoffset: circumference * (2 - remainingRatio) };
}

function getCapProps({ center, radius }, ratio) {
  'worklet';
  const angle = 2 * Math.PI * ratio;
  return {
    cx: center + radius * Math.sin(angle),
    cy: center - radius * Math.cos(angle),
  };
}

const TrackShapes = ({ size, accent, Shape, trackProps, capProps }) => {
  const geometry = getRingGeometry(size);
  const { center, radius, strokeWidth, circumference } = geometry;
  const capRadius = strokeWidth / 2 - EDGE_INSET;
  return (
    <Svg aria-hidden width={size} height={size} style={StyleSheet.absoluteFill}>
      {/* The round caps repeat the gradient of the ring beneath them. */}
      <Defs>
        <LinearGradient
          id="capFill"
          gradientUnits="userSpaceOnUse"
          x1={0}
          y1={0}
          x2={0}
          y2={size}
        >
          <Stop offset={0} stopColor={accent.light} />
          <Stop offset={1} stopColor={accent.base} />
        </LinearGradient>
      </Defs>
      <Shape
        testID="ring-track"
        cx={center}
        cy={center}
        r={radius}
        fill="none"
        stroke={COLORS.card}
        strokeWidth={strokeWidth}
        strokeDasharray={[circumference, circumference]}
        transform={`rotate(-90 ${center} ${center})`}
        {...trackProps}
      />
      <Circle
        r={capRadius}
        fill="url(#capFill)"
        {...getCapProps(geometry, 0)}
      />
      <Shape r={capRadius} fill="url(#capFill)" {...capProps} />
    </Svg>
  );
};

/** Covers the elapsed part of the ring. It is not animated, so it always matches the digits. */
export const RingTrack = ({ size, accent, remainingRatio }) => {
  const geometry = getRingGeometry(size);
  return (
    <TrackShapes
      size={size}
      accent={accent}
      Shape={Circle}
      trackProps={getTrackProps(geometry, remainingRatio)}
      capProps={getCapProps(geometry, remainingRatio)}
    />
  );
};

/** Sweeps the ring to full, starting from the `initialRatio` that it mounts with. */
export const RingSweep = ({ size, accent, initialRatio }) => {
  const geometry = getRingGeometry(size);
  const ratio = useMountProgress(SWEEP_DURATION_MS, initialRatio);
  const trackProps = useAnimatedProps(() =>
    getTrackProps(geometry, ratio.get()),
  );
  const capProps = useAnimatedProps(() => getCapProps(geometry, ratio.get()));
  return (
    <TrackShapes
      size={size}
      accent={accent}
      Shape={AnimatedCircle}
      trackProps={{ animatedProps: trackProps }}
      capProps={{ animatedProps: capProps }}
    />
  );
};
