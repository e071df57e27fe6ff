import { View } from 'react-native';

/** On a narrow phone the row extends into the gutters, so that each column stays 44 dp wide. */
export const SevenColumnRow = props => (
  <View className="w-full min-w-[308px] flex-row self-center" {...props} />
);
