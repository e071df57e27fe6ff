import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { LengthPicker } from '../../../components/LengthPicker';
import { PermissionBanner } from '../../../components/PermissionBanner';
import { SpringIn } from '../../../components/SpringIn';
import { COLORS } from '../../../constants/theme';
import { useApp, useTable } from '../../../context/appHooks';
import { isBlockActive, isBreak } from '../../../rules/timer';
import { selectFocusLength } from '../../../store/timerActions';
import { findRow } from '../../../utils/rows';

const LoggedBanner = ({ timer }) => {
  const { t } = useTranslation();
  const tag = findRow(useTable('tags'), timer.tagId);
  return (
    <View className="h-[52px] flex-row items-center gap-3 rounded-control bg-primarySurface px-4">
      <SpringIn>
        <Icon name="checkCircle" size={22} color={COLORS.primaryLight} />
      </SpringIn>
      <AppText
        size={15}
        weight="bold"
        color={COLORS.primaryLight}
        numberOfLines={2}
        className="flex-1"
      >
        {t(tag ? 'timer.loggedWithTag' : 'timer.logged', {
          count: timer.completedMin,
          tag: tag?.name,
        })}
      </AppText>
    </View>
  );
};

const SlotContent = ({ timer }) => {
  const app = useApp();
  if (isBlockActive(timer)) {
    return <PermissionBanner />;
  }
  if (isBreak(timer)) {
    return <LoggedBanner timer={timer} />;
  }
  return (
    <LengthPicker
      value={timer.plannedMin}
      onChange={minutes => selectFocusLength(app, minutes)}
    />
  );
};

/** The row above the dial. It keeps its height when empty. */
export const StatusSlot = ({ timer }) => (
  <View className="min-h-[52px]">
    <SlotContent timer={timer} />
  </View>
);
