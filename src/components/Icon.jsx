import { FontAwesomeIcon } from '@fortawesome/react-native-fontawesome';
import { memo } from 'react';
import { View } from 'react-native';
import { ICONS } from '../constants/icons';
import { COLORS } from '../constants/theme';

/** A decorative icon. `name` is a key of ICONS. */
export const Icon = memo(({ name, size = 18, color = COLORS.text }) => (
  <View aria-hidden>
    <FontAwesomeIcon icon={ICONS[name]} size={size} color={color} />
  </View>
));
