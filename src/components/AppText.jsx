import { Text } from 'react-native';
import { COLORS } from '../constants/theme';

const SIZE_CLASSES = {
  xs: 'text-xs',
  sm: 'text-sm',
  base: 'text-base',
  lg: 'text-lg',
  xl: 'text-xl',
};

const WEIGHT_CLASSES = {
  regular: 'font-sans-regular',
  medium: 'font-sans-medium',
  bold: 'font-sans-bold',
};

const FIXED_SIZE_MAX_SCALE = 1.2;
const MAX_SCALE = 2;

/**
 * A named `size` follows the system text size. A numeric `size` is for text inside
 * fixed geometry, such as the ring or a chart axis, and scales only slightly.
 */
export const AppText = ({
  size = 'base',
  weight = 'regular',
  color = COLORS.text,
  className = '',
  style,
  ...props
}) => {
  const isFixedSize = typeof size === 'number';
  return (
    <Text
      className={`min-w-0 ${SIZE_CLASSES[size] ?? ''} ${WEIGHT_CLASSES[weight]} ${className}`}
      maxFontSizeMultiplier={isFixedSize ? FIXED_SIZE_MAX_SCALE : MAX_SCALE}
      style={{ color, ...(isFixedSize && { fontSize: size }), ...style }}
      {...props}
    />
  );
};

export const MutedText = props => (
  <AppText size="sm" color={COLORS.muted} {...props} />
);

export const SectionLabel = ({ className = '', ...props }) => (
  <MutedText
    role="heading"
    aria-level={2}
    size="xs"
    weight="bold"
    className={`uppercase tracking-widest ${className}`}
    {...props}
  />
);

/** The label above a group of cards or rows. */
export const GroupLabel = props => (
  <SectionLabel className="mt-2 px-1" {...props} />
);
