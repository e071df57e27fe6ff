import { View } from 'react-native';

export const LinearGradient = ({ colors, style }) => (
  <View
    style={[
      style,
      { backgroundImage: `linear-gradient(${colors.join(', ')})` },
    ]}
  />
);
