import { View } from 'react-native';
import { SectionLabel } from './AppText';
import { ErrorText } from './ErrorText';

/** A labelled form row with its error beneath it. */
export const Field = ({ label, error, children }) => (
  <View className="gap-2">
    <SectionLabel>{label}</SectionLabel>
    {children}
    <ErrorText message={error} />
  </View>
);
