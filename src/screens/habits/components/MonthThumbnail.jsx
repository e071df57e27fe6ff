import { daysInWeek } from 'date-fns/constants';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Gradient } from '../../../components/Gradient';
import { ACCENTS, COLORS } from '../../../constants/theme';
import { useFormat } from '../../../context/FormatProvider';
import { getWeekStart } from '../../../rules/days';

const CELL_PITCH = 10;
const WIDTH = daysInWeek * CELL_PITCH;
const HEIGHT = 6 * CELL_PITCH;
const FRAME_PATH = `M0 0H${WIDTH}V${HEIGHT}H0z`;

/** An 8 by 8 rounded square, relative to the top left corner of its grid position. */
const CELL_PATH = 'm3 1h4q2 0 2 2v4q0 2-2 2h-4q-2 0-2-2v-4q0-2 2-2z';

/** One gradient shows through holes for the done days, so a month needs no view per day. */
export const MonthThumbnail = ({ monthStart, monthDays, color }) => {
  const gridStart = getWeekStart(monthStart, useFormat().firstWeekday);
  const traceCells = isIncluded =>
    monthDays
      .filter(isIncluded)
      .map(({ day }) => {
        const column = (day - gridStart) % daysInWeek;
        const row = Math.floor((day - gridStart) / daysInWeek);
        return `M${column * CELL_PITCH} ${row * CELL_PITCH}${CELL_PATH}`;
      })
      .join('');

  return (
    <View aria-hidden style={{ aspectRatio: WIDTH / HEIGHT }}>
      <View className="absolute inset-px">
        <Gradient colors={[ACCENTS[color].light, ACCENTS[color].base]} />
      </View>
      <Svg
        viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
        width="100%"
        height="100%"
        style={StyleSheet.absoluteFill}
      >
        <Path
          d={FRAME_PATH + traceCells(({ isDone }) => isDone)}
          fillRule="evenodd"
          fill={COLORS.card}
        />
        <Path
          d={traceCells(({ isDone, isScheduled }) => !isDone && isScheduled)}
          fill={COLORS.border}
        />
        <Path
          d={traceCells(({ isDone, isScheduled }) => !isDone && !isScheduled)}
          fill={COLORS.inset}
        />
      </Svg>
    </View>
  );
};
