import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { ACCENTS, addOpacity } from '../../../constants/theme';

export const HabitEmoji = ({ habit }) => (
  <View
    aria-hidden
    className="h-11 w-11 items-center justify-center rounded-full"
    style={{ backgroundColor: addOpacity(ACCENTS[habit.color].base, 0.16) }}
  >
    <AppText size={22}>{habit.icon}</AppText>
  </View>
);
