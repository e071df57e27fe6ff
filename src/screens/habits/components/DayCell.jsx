import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Gradient } from '../../../components/Gradient';
import { ACCENTS, COLORS } from '../../../constants/theme';

const CORNER_RADIUS = 8;

/** A done day has the habit's gradient, a scheduled day a plain tile, and a day off no tile. */
export const DayCell = ({
  habitDay: { isDone, isScheduled },
  color,
  text,
  isToday,
  className,
}) => (
  <View
    className={`items-center justify-center rounded-badge ${className}`}
    style={{ backgroundColor: isScheduled ? COLORS.inset : COLORS.transparent }}
  >
    {isDone && (
      <Gradient
        colors={[ACCENTS[color].light, ACCENTS[color].base]}
        borderRadius={CORNER_RADIUS}
      />
    )}
    {isToday && (
      <View className="absolute inset-0 rounded-badge border-[1.5px] border-secondary" />
    )}
    <AppText
      size={13}
      weight={isScheduled || isDone ? 'bold' : 'regular'}
      color={isDone ? COLORS.onAccent : COLORS.muted}
    >
      {text}
    </AppText>
  </View>
);
