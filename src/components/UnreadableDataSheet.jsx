import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { COLORS } from '../constants/theme';
import { useApp, useRuntime, useSetting } from '../context/appHooks';
import { updateSettings } from '../store/settingsActions';
import { AppText } from './AppText';
import { Button } from './Button';
import { Sheet } from './Sheet';

export const UnreadableDataSheet = () => {
  const { t } = useTranslation();
  const app = useApp();
  const unreadableCount = useRuntime(state => state.unreadableCount);
  const acknowledgedCount = useSetting('acknowledgedUnreadableCount');
  // Lets the sheet close even if the acknowledgement cannot be saved.
  const [dismissedCount, setDismissedCount] = useState(0);
  if (unreadableCount <= Math.max(acknowledgedCount, dismissedCount)) {
    return null;
  }
  const handleClose = () => {
    setDismissedCount(unreadableCount);
    updateSettings(app, { acknowledgedUnreadableCount: unreadableCount });
  };
  return (
    <Sheet
      title={t('errors.unreadable.title')}
      onClose={handleClose}
      footer={<Button label={t('common.ok')} onPress={handleClose} />}
    >
      <AppText color={COLORS.secondary}>{t('errors.unreadable.body')}</AppText>
    </Sheet>
  );
};
