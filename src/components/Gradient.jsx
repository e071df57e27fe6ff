import { StyleSheet } from 'react-native';
import { useApp } from '../context/appHooks';

/** Fills its parent with `colors`, from top to bottom. */
export const Gradient = ({ colors, borderRadius }) => {
  const { LinearGradient } = useApp().services.views;
  return (
    <LinearGradient
      colors={colors}
      style={[StyleSheet.absoluteFill, { borderRadius }]}
    />
  );
};
