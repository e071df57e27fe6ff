import { View } from 'react-native';
import { COLORS } from '../constants/theme';
import { AppText, MutedText } from './AppText';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';

const ROW_CLASSES = 'min-h-14 flex-row items-center gap-3 px-4 py-1.5';

/** A row that is either tappable (`onPress`) or ends in a `control`. */
export const ListRow = ({
  icon,
  iconColor,
  title,
  subtitle,
  value,
  color,
  control,
  isBusy,
  onPress,
}) => {
  const content = (
    <>
      {icon && <Icon name={icon} color={iconColor ?? color} />}
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <View className={subtitle ? 'min-w-[55%] flex-1 py-1.5' : 'shrink'}>
          <AppText weight="medium" color={color}>
            {title}
          </AppText>
          {subtitle && <MutedText>{subtitle}</MutedText>}
        </View>
        {value !== undefined && <MutedText>{value}</MutedText>}
        {control}
      </View>
    </>
  );
  if (!onPress) {
    return <View className={ROW_CLASSES}>{content}</View>;
  }
  return (
    <Touchable
      isBusy={isBusy}
      pressedScale={0.98}
      onPress={onPress}
      className={ROW_CLASSES}
    >
      {content}
      {isBusy ? (
        <Spinner />
      ) : (
        <Icon name="chevronRight" size={12} color={COLORS.muted} />
      )}
    </Touchable>
  );
};
