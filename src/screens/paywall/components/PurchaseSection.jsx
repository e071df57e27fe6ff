import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, MutedText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { showToast } from '../../../components/showToast';
import { useApp } from '../../../context/appHooks';
import { purchasePro, restorePurchases } from '../../../store/billingActions';
import { useOffer } from './useOffer';

const OfferTerms = ({ offer: { displayPrice, period, trial }, children }) => {
  const { t } = useTranslation();
  const values = {
    price: t(`paywall.price.${period.unit}`, {
      price: displayPrice,
      count: period.count,
    }),
    trial: trial && t(`paywall.trial.${trial.unit}`, { count: trial.count }),
  };
  return (
    <>
      <AppText size="lg" weight="bold" className="text-center">
        {trial ? t('paywall.trialThenPrice', values) : values.price}
      </AppText>
      {children}
      <MutedText size="xs" className="text-center">
        {t(trial ? 'paywall.renewalAfterTrial' : 'paywall.renewal', values)}
      </MutedText>
    </>
  );
};

export const PurchaseSection = () => {
  const { t } = useTranslation();
  const app = useApp();
  const navigation = useNavigation();
  const { outcome: offerOutcome, offer, reloadOffer } = useOffer();
  const [request, setRequest] = useState({
    runningAction: null,
    outcome: null,
  });
  const isLoading = offerOutcome === 'loading';
  const hasOfferFailed = !isLoading && !offer;
  const shownOutcome =
    request.outcome ?? (hasOfferFailed ? offerOutcome : null);
  const isSupported = app.services.billing.isSupported();

  const runAction = async action => {
    setRequest({ runningAction: action, outcome: null });
    const { outcome } = await action(app);
    const isSuccess = ['purchased', 'restored'].includes(outcome);
    setRequest({ runningAction: null, outcome: isSuccess ? null : outcome });
    if (isSuccess && navigation.isFocused()) {
      showToast(t(`paywall.outcome.${outcome}`));
      navigation.goBack();
    }
  };

  const getActionProps = action => ({
    isBusy: request.runningAction === action,
    disabled: request.runningAction !== null,
    onPress: () => runAction(action),
  });

  return (
    <>
      <Notice message={shownOutcome && t(`paywall.outcome.${shownOutcome}`)} />
      {isLoading && (
        <Button variant="secondary" label={t('paywall.loading')} isBusy />
      )}
      {hasOfferFailed && isSupported && (
        <Button
          variant="secondary"
          label={t('paywall.retry')}
          onPress={reloadOffer}
        />
      )}
      {offer && (
        <OfferTerms offer={offer}>
          <Button
            label={t('paywall.subscribe')}
            {...getActionProps(purchasePro)}
          />
        </OfferTerms>
      )}
      {isSupported && (
        <Button
          variant="link"
          label={t('paywall.restore')}
          {...getActionProps(restorePurchases)}
        />
      )}
    </>
  );
};
