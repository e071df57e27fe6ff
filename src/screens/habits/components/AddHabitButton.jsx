import { useTranslation } from 'react-i18next';
import { Icon } from '../../../components/Icon';
import { useContentArea, useEdgeInsets } from '../../../components/layoutHooks';
import { Touchable } from '../../../components/Touchable';
import {
  MAX_CONTENT_WIDTH,
  SCREEN_GUTTER,
  TAB_BAR_HEIGHT,
} from '../../../constants/layout';
import { COLORS } from '../../../constants/theme';

const TAB_BAR_GAP = 14;

export const AddHabitButton = ({ onPress }) => {
  const { t } = useTranslation();
  const sideMargin = Math.max(
    0,
    (useContentArea().width - MAX_CONTENT_WIDTH) / 2,
  );
  const bottom = useEdgeInsets().bottom + TAB_BAR_HEIGHT + TAB_BAR_GAP;
  return (
    <Touchable
      label={t('habits.add')}
      pressedScale={0.92}
      onPress={onPress}
      className="absolute h-16 w-16 items-center justify-center rounded-full border-4 border-card bg-primary"
      style={{ right: sideMargin + SCREEN_GUTTER, bottom }}
    >
      <Icon name="plus" size={22} color={COLORS.onAccent} />
    </Touchable>
  );
};
