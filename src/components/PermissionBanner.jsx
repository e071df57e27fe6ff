import { useTranslation } from 'react-i18next';
import { COLORS } from '../constants/theme';
import { useApp, useRuntime, useSetting } from '../context/appHooks';
import { reportFailure } from '../store/runtimeActions';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** Links to system settings while alerts are blocked or inexact. */
export const PermissionBanner = ({ className = '' }) => {
  const { t } = useTranslation();
  const app = useApp();
  const permission = useRuntime(state => state.notificationPermission);
  const hasRequested = useSetting('hasRequestedNotifications');
  if (!hasRequested || !['denied', 'inexact'].includes(permission)) {
    return null;
  }
  const openSettings = () =>
    app.services.notifier
      .openSettings()
      .catch(error => reportFailure(app, 'link', error));
  return (
    <Touchable
      role="link"
      onPress={openSettings}
      className={`min-h-[52px] flex-row items-center gap-3 rounded-control bg-amber/10 px-4 py-1 ${className}`}
    >
      <Icon name="bellOff" size={16} color={COLORS.amber} />
      <AppText size={14} className="flex-1">
        {t(`notifications.banner.${permission}`)}{' '}
        <AppText size={14} weight="bold" color={COLORS.amber}>
          {t('notifications.banner.action')}
        </AppText>
      </AppText>
      <Icon name="chevronRight" size={12} color={COLORS.amber} />
    </Touchable>
  );
};
