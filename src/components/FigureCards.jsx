import { View } from 'react-native';
import { AppText, MutedText } from './AppText';
import { Icon } from './Icon';

/** A row of `{ icon, color, value, label }` figures. It wraps when the text is large. */
export const FigureCards = ({ figures }) => (
  <View className="flex-row flex-wrap gap-2.5">
    {figures.map(({ icon, color, value, label }) => (
      <View
        key={label}
        accessible
        role="group"
        aria-label={`${label}: ${value}`}
        className="grow rounded-card border border-border/50 bg-card px-3 py-3"
        style={{ minWidth: `${82 / figures.length}%` }}
      >
        <View className="flex-row items-center gap-1.5">
          <Icon name={icon} size={16} color={color} />
          <AppText size="xl" weight="bold">
            {value}
          </AppText>
        </View>
        <MutedText>{label}</MutedText>
      </View>
    ))}
  </View>
);
