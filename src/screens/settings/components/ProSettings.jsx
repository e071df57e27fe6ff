import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { showErrorToast, showToast } from '../../../components/showToast';
import { useBusyAction } from '../../../components/useBusyAction';
import { COLORS } from '../../../constants/theme';
import { useApp, useTier } from '../../../context/appHooks';
import { restorePurchases } from '../../../store/billingActions';

export const ProSettings = () => {
  const { t } = useTranslation();
  const app = useApp();
  const navigation = useNavigation();
  const { isPro } = useTier();
  const [isRestoring, runRestore] = useBusyAction(async () => {
    const { outcome } = await restorePurchases(app);
    if (outcome === 'restored') {
      showToast(t('paywall.outcome.restored'));
    } else if (outcome !== 'cancelled') {
      showErrorToast(t(`paywall.outcome.${outcome}`));
    }
  });
  return (
    <ListGroup label={t('paywall.title')}>
      <ListRow
        icon="crown"
        iconColor={COLORS.amber}
        title={t('paywall.manage')}
        value={t(isPro ? 'paywall.pro' : 'paywall.free')}
        onPress={() => navigation.navigate('Paywall')}
      />
      <ListRow
        icon="refresh"
        title={t('settings.restorePurchases')}
        isBusy={isRestoring}
        onPress={runRestore}
      />
    </ListGroup>
  );
};
