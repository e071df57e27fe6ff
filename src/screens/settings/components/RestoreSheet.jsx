import { useTranslation } from 'react-i18next';
import { AppText, MutedText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { FactList } from '../../../components/FactList';
import { Sheet } from '../../../components/Sheet';
import { showToast } from '../../../components/showToast';
import { useApp } from '../../../context/appHooks';
import { useFormat } from '../../../context/FormatProvider';
import { toDayNumber } from '../../../rules/days';
import { isFocus } from '../../../rules/sessions';
import { restoreBackup } from '../../../store/dataActions';

export const RestoreSheet = ({ backup, onClose }) => {
  const { t } = useTranslation();
  const app = useApp();
  const { formatDay } = useFormat();
  const { sessions, tags, habits, habitChecks, insights } = backup.data;
  const handleConfirm = () => {
    if (restoreBackup(app, backup)) {
      onClose();
      showToast(t('data.restored'));
    }
  };
  return (
    <ConfirmSheet
      title={t('data.restoreTitle')}
      body={t('data.restoreBody')}
      confirmLabel={t('data.restoreConfirm')}
      onConfirm={handleConfirm}
      onClose={onClose}
    >
      <FactList
        facts={[
          [
            t('data.createdOn'),
            formatDay(toDayNumber(backup.createdOn), 'withYear'),
          ],
          [t('data.blocks'), sessions.filter(isFocus).length],
          [t('tags.title'), tags.length],
          [t('common.tab.Habits'), habits.length],
          [t('data.checks'), habitChecks.length],
          [t('common.tab.Insights'), insights.length],
        ]}
      />
    </ConfirmSheet>
  );
};

export const RestoreErrorSheet = ({ error, path, onClose }) => {
  const { t } = useTranslation();
  return (
    <Sheet
      title={t('data.errorTitle')}
      footer={<Button label={t('common.ok')} onPress={onClose} />}
      onClose={onClose}
    >
      <AppText>{t(`data.error.${error}`, { path })}</AppText>
      <MutedText>{t('data.unchanged')}</MutedText>
    </Sheet>
  );
};
