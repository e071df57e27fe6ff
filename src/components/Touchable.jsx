import { useState } from 'react';
import { Pressable } from 'react-native';

const DISABLED_STYLE = { opacity: 0.5 };

/** The base of every control. It dips while a finger is down. */
export const Touchable = ({
  role = 'button',
  label,
  pressedScale = 0.97,
  disabled,
  isBusy,
  style,
  ...props
}) => {
  const [isPressed, setIsPressed] = useState(false);
  const pressedStyle = { opacity: 0.8, transform: [{ scale: pressedScale }] };
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      delayPressIn={0}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      style={{
        ...style,
        ...(isPressed && pressedStyle),
        ...(disabled && !isBusy && DISABLED_STYLE),
      }}
      {...props}
    />
  );
};
