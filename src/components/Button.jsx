import { COLORS } from '../constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { classes: 'min-h-[52px] bg-primary', color: COLORS.onAccent },
  secondary: {
    classes: 'min-h-12 border border-border bg-inset',
    color: COLORS.text,
  },
  danger: { classes: 'min-h-12 bg-dangerSurface', color: COLORS.danger },
  link: { classes: 'min-h-11', color: COLORS.primaryLight, textSize: 'sm' },
};

export const Button = ({
  label,
  icon,
  variant = 'primary',
  isBusy,
  className = '',
  ...props
}) => {
  const { classes, color, textSize } = VARIANTS[variant];
  return (
    <Touchable
      label={label}
      isBusy={isBusy}

      {...props}
      className={`max-w-full flex-row items-center justify-center gap-2 rounded-toast px-4 py-2 ${classes} ${className}`}
    >
      {isBusy && <Spinner color={color} />}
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
