import { useTranslation } from 'react-i18next';
import { COLORS } from '../constants/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { useBusyAction } from './useBusyAction';

/** Asks before an action that destroys data. */
export const ConfirmSheet = ({
  title,
  body,
  confirmLabel,
  isDisabled,
  onConfirm,
  onClose,
  children,
}) => {
  const { t } = useTranslation();
  const [isBusy, runConfirm] = useBusyAction(onConfirm);
  return (
    <Sheet title={title} onClose={onClose}>
      <AppText color={COLORS.secondary}>{body}</AppText>
      {children}
      <Button
        variant="danger"
        label={confirmLabel}
        disabled={isDisabled}
        isBusy={isBusy}
        onPress={runConfirm}
      />
      <Button
        variant="secondary"
        label={t('common.cancel')}
        onPress={onClose}
      />
    </Sheet>
  );
};
