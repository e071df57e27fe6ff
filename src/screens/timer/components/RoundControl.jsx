import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { COLORS } from '../../../constants/theme';

const MIN_DIAMETER = 44;
const OUTLINED_RATIO = 0.68;

/** A labelled round button. With `fillColor` it is the primary one, of diameter `size`. */
export const RoundControl = ({
  label,
  caption = label,
  icon,
  size,
  fillColor,
  ...props
}) => {
  const diameter = fillColor
    ? size
    : Math.max(MIN_DIAMETER, Math.round(size * OUTLINED_RATIO));
  return (
    <Touchable
      label={label}
      pressedScale={0.92}
      className="max-w-[104px] flex-1 items-center gap-1"
      {...props}
    >
      <View className="justify-center" style={{ height: size }}>
        <View
          className="items-center justify-center rounded-full border"
          style={{
            width: diameter,
            height: diameter,
            backgroundColor: fillColor,
            borderColor: fillColor ?? COLORS.border,
          }}
        >
          <Icon
            name={icon}
            size={Math.round(diameter * 0.37)}
            color={fillColor ? COLORS.onAccent : COLORS.text}
          />
        </View>
      </View>
      <AppText
        size={13}
        weight="medium"
        color={fillColor ? COLORS.secondary : COLORS.muted}
        numberOfLines={1}
      >
        {caption}
      </AppText>
    </Touchable>
  );
};
