import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/IconButton';
import { useBusyAction } from '../../../components/useBusyAction';
import { useApp, useTier } from '../../../context/appHooks';
import { exportCsv } from '../../../store/exportActions';

export const ExportButton = () => {
  const { t } = useTranslation();
  const app = useApp();
  const navigation = useNavigation();
  const { canExportCsv } = useTier();
  const [isBusy, runExport] = useBusyAction(() => exportCsv(app));
  const openPaywall = () =>
    navigation.navigate('Paywall', { reason: 'export' });
  return (
    <IconButton
      label={t('stats.export')}
      icon="export"
      isBusy={isBusy}
      onPress={canExportCsv ? runExport : openPaywall}
    />
  );
};
