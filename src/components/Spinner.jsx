import { ActivityIndicator } from 'react-native';
import { COLORS } from '../constants/theme';

/** Decorative: the control that contains it reports `aria-busy`. */
export const Spinner = ({ color = COLORS.text }) => (
  <ActivityIndicator aria-hidden color={color} />
);
