import { ActivityIndicator } from 'react-native';
import { COLORS } from '../constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { className: 'min-h-[52px] bg-primary', color: COLORS.onAccent },
  secondary: {
    className: 'min-h-12 border border-border bg-inset',
    color: COLORS.text,
  },
  danger: { className: 'min-h-12 bg-dangerSurface', color: COLORS.danger },
  link: { className: 'min-h-11', color: COLORS.primaryLight, textSize: 'sm' },
};

export const Button = ({
  label,
  icon,
  variant = 'primary',
  isBusy,
  disabled,
  onPress,
}) => {
  const { className, color, textSize } = VARIANTS[variant];
  return (
    <Touchable
      label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={onPress}
      className={`flex-row items-center justify-center gap-2 rounded-toast px-4 py-2 ${className}`}
    >
      {isBusy && <ActivityIndicator aria-hidden color={color} />}
      {icon && !isBusy && <Icon name={icon} size={16} color={color} />}
      <AppText
        size={textSize}
        weight="bold"
        color={color}
        className="shrink text-center"
      >
        {label}
      </AppText>
    </Touchable>
  );
};
