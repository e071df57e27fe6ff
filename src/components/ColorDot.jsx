import { View } from 'react-native';
import { ACCENTS, COLORS } from '../constants/theme';

/** `tag` is undefined for "No tag". */
export const getTagColor = tag =>
  tag ? ACCENTS[tag.color].base : COLORS.muted;

export const ColorDot = ({ color }) => (
  <View
    className="h-2.5 w-2.5 rounded-full"
    style={{ backgroundColor: color }}
  />
);
