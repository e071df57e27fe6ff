import { View } from 'react-native';
import { AppText, MutedText } from './AppText';
import { Card } from './Card';
import { IconTile } from './IconTile';

export const InfoCard = ({ icon, color, title, body }) => (
  <Card accessible className="flex-row">
    <IconTile icon={icon} color={color} />
    <View className="flex-1">
      <AppText weight="bold">{title}</AppText>
      <MutedText>{body}</MutedText>
    </View>
  </Card>
);
