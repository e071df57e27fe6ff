import { View } from 'react-native';
import { addOpacity } from '../constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** `label` replaces `text` for screen readers. */
export const Badge = ({ text, icon, color, label }) => (
  <View
    {...(label && { accessible: true, role: 'img', 'aria-label': label })}
    className="shrink flex-row items-center gap-1 rounded-badge px-2 py-0.5"
    style={{ backgroundColor: addOpacity(color, 0.1) }}
  >
    {icon && <Icon name={icon} size={12} color={color} />}
    <AppText size="sm" weight="bold" color={color} className="shrink">
      {text}
    </AppText>
  </View>
);
