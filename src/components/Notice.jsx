import { View } from 'react-native';
import { addOpacity, COLORS } from '../constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { useLiveRegion } from './useLiveRegion';

/** Shows and announces `message` in a tinted row. Renders nothing without one. */
export const Notice = ({ message, icon = 'info', color = COLORS.amber }) => {
  const liveRegionProps = useLiveRegion(message);
  return message ? (
    <View
      role="alert"
      className="flex-row items-center gap-3 rounded-control px-4 py-3"
      style={{ backgroundColor: addOpacity(color, 0.1) }}
      {...liveRegionProps}
    >
      <Icon name={icon} size={16} color={color} />
      <AppText size="sm" className="flex-1">
        {message}
      </AppText>
    </View>
  ) : null;
};
