import './Slider.css';

/** A range input with the props of @react-native-community/slider that the app uses. */
export const Slider = ({
  accessibilityLabel,
  value,
  maximumValue,
  step,
  minimumTrackTintColor,
  maximumTrackTintColor,
  thumbTintColor,
  style,
  onSlidingStart,
  onValueChange,
  onSlidingComplete,
}) => {
  const forwardValue = handler => event => handler(event.target.valueAsNumber);
  const fillPercent = (100 * value) / maximumValue;
  const colorVariables = {
    '--track-background': `linear-gradient(to right, ${minimumTrackTintColor} ${fillPercent}%, ${maximumTrackTintColor} 0)`,
    '--thumb-color': thumbTintColor,
  };
  return (
    <input
      type="range"
      aria-label={accessibilityLabel}
      value={value}
      max={maximumValue}
      step={step}
      className="slider"
      style={{ ...style, ...colorVariables }}
      onPointerDown={forwardValue(onSlidingStart)}
      onChange={forwardValue(onValueChange)}
      onPointerUp={forwardValue(onSlidingComplete)}
      onPointerCancel={forwardValue(onSlidingComplete)}
    />
  );
};
