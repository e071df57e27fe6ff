import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import Toast from 'react-native-toast-message';
import { TAB_BAR_HEIGHT } from '../constants/layout';
import { COLORS } from '../constants/theme';
import { useStored } from '../context/appHooks';
import { AppText } from './AppText';
import { Button } from './Button';
import { IconTile } from './IconTile';
import { useContentArea, useEdgeInsets } from './layoutHooks';
import { useLiveRegion } from './useLiveRegion';

const TAB_BAR_GAP = 10;
const INSTANT_ANIMATION = { type: 'timing', duration: 0 };

const APPEARANCES = {
  success: {
    icon: 'check',
    color: COLORS.primaryLight,
    className: 'border-primary/40 bg-primarySurface',
  },
  error: {
    icon: 'warning',
    color: COLORS.danger,
    className: 'border-danger/40 bg-dangerSurface',
  },
};

const ToastCard = ({
  type,
  text1,
  isVisible,
  hide,
  props: { onUndo, canUndo },
}) => {
  const { t } = useTranslation();
  const { isCompact } = useContentArea();
  const isCurrent = useStored(() => canUndo?.() ?? true);
  const isShown = isVisible && isCurrent;
  const liveRegionProps = useLiveRegion(isShown ? text1 : null);
  if (!isShown) {
    return null;
  }
  const { icon, color, className } = APPEARANCES[type];
  const handleUndo = () => {
    hide();
    onUndo();
  };
  return (
    <View className="w-full max-w-content px-4">
      <View
        role="alert"
        {...liveRegionProps}
        className={`flex-row items-center gap-3 rounded-toast border px-2 ${isCompact ? 'min-h-[54px] py-1' : 'min-h-[66px] py-2'} ${className}`}
      >
        <IconTile icon={icon} color={color} />
        <AppText size={14} weight="medium" className="flex-1">
          {text1}
        </AppText>
        {onUndo && (
          <Button
            variant="link"
            label={t('common.undo')}
            onPress={handleUndo}
          />
        )}
      </View>
    </View>
  );
};

const renderToast = params => <ToastCard {...params} />;
const TOAST_CONFIG = { success: renderToast, error: renderToast };

export const ToastHost = () => {
  const insets = useEdgeInsets();
  const isMotionReduced = useReducedMotion();
  return (
    <Toast
      config={TOAST_CONFIG}
      position="bottom"
      animationConfig={isMotionReduced ? INSTANT_ANIMATION : undefined}
      bottomOffset={insets.bottom + TAB_BAR_HEIGHT + TAB_BAR_GAP}
    />
  );
};
