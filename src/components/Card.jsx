import { View } from 'react-native';
import { AppText, MutedText } from './AppText';

export const Card = ({ title, note, className = '', children, ...props }) => (
  <View
    className={`gap-3 rounded-card border border-border/50 bg-card p-4 ${className}`}
    {...props}
  >
    {title && (
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <AppText role="heading" aria-level={2} weight="bold" className="shrink">
          {title}
        </AppText>
        {note && <MutedText className="shrink">{note}</MutedText>}
      </View>
    )}
    {children}
  </View>
);
