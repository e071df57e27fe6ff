import { useRef } from 'react';
import { View } from 'react-native';
import { addOpacity, COLORS } from '../constants/theme';
import { MutedText } from './AppText';
import { Touchable } from './Touchable';

const MIN_BAR_HEIGHT = 4;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

const AxisLabels = ({ bars }) => (
  <View className="h-4">
    {bars.map(
      (bar, index) =>
        bar.axisLabel && (
          <MutedText
            key={index}
            size={12}
            className="absolute -ml-8 w-16 text-center"
            style={{ left: `${(100 * (index + 0.5)) / bars.length}%` }}
          >
            {bar.axisLabel}
          </MutedText>
        ),
    )}
  </View>
);

/**
 * `bars` are `{ value, axisLabel, isHighlighted }`. The whole chart is one target,
 * since a bar can be narrower than a finger: a tap selects the nearest bar, and a
 * screen reader reads `summary` and `valueText` and steps through the bars.
 */
export const BarChart = ({
  bars,
  maxValue,
  color,
  height,
  summary,
  valueText,
  selectedIndex,
  onSelect,
}) => {
  const chartWidth = useRef(0);
  const topValue = maxValue ?? Math.max(1, ...bars.map(bar => bar.value));
  const selectBar = index =>
    onSelect(Math.max(0, Math.min(bars.length - 1, index)));
  const getBarColor = ({ value, isHighlighted }) => {
    if (isHighlighted) {
      return color;
    }
    return value > 0 ? addOpacity(color, 0.45) : COLORS.border;
  };

  return (
    <Touchable
      pressedScale={1}
      role="slider"
      label={summary}
      aria-valuemin={0}
      aria-valuemax={bars.length - 1}
      aria-valuenow={selectedIndex}
      aria-valuetext={valueText}
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        selectBar(
          selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1),
        )
      }
      onLayout={({ nativeEvent }) => {
        chartWidth.current = nativeEvent.layout.width;
      }}
      onPressIn={({ nativeEvent: { locationX = 0 } }) =>
        selectBar(Math.floor((locationX / chartWidth.current) * bars.length))
      }
    >
      <View className="pointer-events-none gap-2">
        <View className="flex-row items-end justify-around" style={{ height }}>
          {bars.map((bar, index) => (
            <View
              key={index}
              className="max-w-10 rounded-badge"
              style={{
                width: `${72 / bars.length}%`,
                height: Math.max(
                  MIN_BAR_HEIGHT,
                  (height * bar.value) / topValue,
                ),
                backgroundColor: getBarColor(bar),
              }}
            />
          ))}
        </View>
        <AxisLabels bars={bars} />
      </View>
    </Touchable>
  );
};
