import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { COLORS } from '../../../constants/theme';
import { useApp, useRuntime, useTable } from '../../../context/appHooks';
import { useFormat } from '../../../context/FormatProvider';
import { toDayNumber } from '../../../rules/days';
import { isAwaitingRenewal } from '../../../rules/entitlement';
import { getWallClock } from '../../../rules/timeZones';
import { openWebPage } from '../../../store/linkActions';

function usePlanStatus() {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const entitlement = useTable('entitlement');
  const timeZone = useRuntime(state => state.timeZone);
  const isUnconfirmed = useRuntime(state =>
    isAwaitingRenewal(entitlement, state.now),
  );
  if (isUnconfirmed) {
    return t('paywall.status.grace');
  }
  if (entitlement.expiresAt === null) {
    return null;
  }
  const { localDate } = getWallClock(
    Date.parse(entitlement.expiresAt),
    timeZone,
  );
  return t(`paywall.status.${entitlement.source}`, {
    date: formatDay(toDayNumber(localDate), 'withYear'),
  });
}

export const ActivePlan = () => {
  const { t } = useTranslation();
  const app = useApp();
  return (
    <>
      <Notice
        icon="checkCircle"
        color={COLORS.primaryLight}
        message={usePlanStatus()}
      />
      <Button
        variant="secondary"
        label={t('paywall.manage')}
        onPress={() => openWebPage(app, app.services.billing.manageUrl)}
      />
    </>
  );
};
