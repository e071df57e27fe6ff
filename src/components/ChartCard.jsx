import { useState } from 'react';
import { BarChart } from './BarChart';
import { Card } from './Card';

/**
 * A bar chart whose heading shows the selected bar's value. Until a bar is tapped, that
 * is the last bar, or else `initialSelection`, given as `{ indexes, text }`.
 */
export const ChartCard = ({
  title,
  bars,
  getBarText,
  initialSelection,
  height = 96,
  ...props
}) => {
  const [tappedIndex, setTappedIndex] = useState(null);
  const selectedIndex = Math.min(tappedIndex ?? Infinity, bars.length - 1);
  const { indexes, text } =
    tappedIndex === null && initialSelection
      ? initialSelection
      : { indexes: [selectedIndex], text: getBarText(selectedIndex) };
  return (
    <Card title={title} note={text}>
      <BarChart
        bars={bars.map((bar, index) => ({
          ...bar,
          isHighlighted: indexes.includes(index),
        }))}
        height={height}
        valueText={text}
        selectedIndex={indexes[0]}
        onSelect={setTappedIndex}
        {...props}
      />
    </Card>
  );
};
