import { View } from 'react-native';
import { AppText, MutedText, SectionLabel } from './AppText';

/** A table of `[name, value]` pairs for a sheet. Renders nothing without any. */
export const FactList = ({ label, facts }) =>
  facts.length > 0 && (
    <View className="gap-2">
      {label && <SectionLabel>{label}</SectionLabel>}
      <View className="gap-2 rounded-tile bg-inset p-3">
        {facts.map(([name, value], index) => (
          <View
            key={index}
            accessible
            className="flex-row flex-wrap justify-between gap-x-3"
          >
            <MutedText className="shrink">{name}</MutedText>
            <AppText size="sm" weight="medium" className="shrink">
              {value}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
