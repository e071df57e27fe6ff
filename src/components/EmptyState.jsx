import { View } from 'react-native';
import { COLORS } from '../constants/theme';
import { AppText, MutedText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { Icon } from './Icon';

export const EmptyState = ({ icon, title, body, actionLabel, onAction }) => (
  <Card>
    <View className="items-center gap-2 px-2 pb-2 pt-4">
      <View className="mb-2 h-[84px] w-[84px] items-center justify-center rounded-full bg-primarySurface">
        <Icon name={icon} size={36} color={COLORS.primaryLight} />
      </View>
      <AppText
        role="heading"
        aria-level={2}
        size="lg"
        weight="bold"
        className="text-center"
      >
        {title}
      </AppText>
      <MutedText className="text-center">{body}</MutedText>
    </View>
    <Button label={actionLabel} onPress={onAction} />
  </Card>
);
