import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
} from 'react-native-reanimated';
import { Icon } from '../../../components/Icon';
import { COLORS } from '../../../constants/theme';
import { useApp, useRuntime } from '../../../context/appHooks';
import { clearCompletion } from '../../../store/runtimeActions';
import { listIndexes } from '../../../utils/collections';
import { useMountProgress } from './useMountProgress';

const DURATION_MS = 1800;
const PARTICLE_COUNT = 18;
const PARTICLE_COLORS = [COLORS.primaryLight, COLORS.amber, COLORS.primary];

const Particle = ({ index, size, progress }) => {
  const angleDeg = (360 * index) / PARTICLE_COUNT;
  const endRadius = size * (index % 2 === 0 ? 0.66 : 0.58);
  const particleStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.2, 0.9, 1], [0, 1, 1, 0]),
    transform: [
      { rotate: `${angleDeg}deg` },
      {
        translateY: -interpolate(
          progress.get(),
          [0, 1],
          [size * 0.4, endRadius],
        ),
      },
      { rotate: `${progress.get() * 120}deg` },
    ],
  }));
  return (
    <Animated.View style={[styles.particle, particleStyle]}>
      <Icon
        name="leaf"
        color={PARTICLE_COLORS[index % PARTICLE_COLORS.length]}
      />
    </Animated.View>
  );
};

const ParticleBurst = ({ size }) => {
  const app = useApp();
  const progress = useMountProgress(DURATION_MS);
  useEffect(() => {
    const timeoutId = setTimeout(() => clearCompletion(app), DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [app]);
  return (
    <View
      testID="celebration"
      className="absolute inset-0 items-center justify-center"
    >
      {listIndexes(PARTICLE_COUNT).map(index => (
        <Particle key={index} index={index} size={size} progress={progress} />
      ))}
    </View>
  );
};

/** Plays once after the block that meets the goal, as soon as the dial is visible. */
export const Celebration = ({ size }) => {
  const isFocused = useIsFocused();
  const isDue = useRuntime(
    state => state.isForeground && state.completion?.reachedGoal === true,
  );
  return isFocused && isDue ? <ParticleBurst size={size} /> : null;
};

const styles = StyleSheet.create({ particle: { position: 'absolute' } });
