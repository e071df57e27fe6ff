import { View } from 'react-native';
import { AppText, MutedText } from './AppText';

/** A labelled horizontal bar. `ratio` is in [0, 1]. */
export const MeterRow = ({ label, valueText, ratio, color }) => (
  <View
    accessible
    role="group"
    aria-label={`${label}: ${valueText}`}
    className="gap-1.5"
  >
    <View className="flex-row flex-wrap justify-between gap-x-3">
      <AppText size="sm" weight="medium" className="shrink">
        {label}
      </AppText>
      <MutedText>{valueText}</MutedText>
    </View>
    <View className="h-2.5 overflow-hidden rounded-full bg-inset">
      <View
        className="h-full rounded-full"
        style={{ width: `${100 * ratio}%`, backgroundColor: color }}
      />
    </View>
  </View>
);
