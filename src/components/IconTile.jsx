import { View } from 'react-native';
import { addOpacity } from '../constants/theme';
import { Icon } from './Icon';

export const IconTile = ({ icon, color }) => (
  <View
    className="h-10 w-10 items-center justify-center rounded-tile"
    style={{ backgroundColor: addOpacity(color, 0.14) }}
  >
    <Icon name={icon} color={color} />
  </View>
);
