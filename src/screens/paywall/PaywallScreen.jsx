import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, MutedText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Gradient } from '../../components/Gradient';
import { Icon } from '../../components/Icon';
import { Screen } from '../../components/Screen';
import { COLORS } from '../../constants/theme';
import { useApp, useTier } from '../../context/appHooks';
import { openWebPage } from '../../store/linkActions';
import { ActivePlan } from './components/ActivePlan';
import { PurchaseSection } from './components/PurchaseSection';
import { TierComparison } from './components/TierComparison';

/** `route.params.reason` names the limit that led here. */
export const PaywallScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const app = useApp();
  const { billing } = app.services;
  const { isPro } = useTier();
  const reason = isPro ? 'pro' : (route.params?.reason ?? 'default');
  return (
    <Screen kind="modal" title={t('paywall.title')}>
      <View className="flex-row items-center gap-4 py-1">
        <View className="h-16 w-16 items-center justify-center">
          <Gradient
            colors={[COLORS.amberLight, COLORS.amber]}
            borderRadius={32}
          />
          <Icon name="crown" size={28} color={COLORS.onAccent} />
        </View>
        <View className="flex-1">
          <AppText size="lg" weight="bold">
            {t(`paywall.reason.${reason}`)}
          </AppText>
          <MutedText>{t('paywall.promise')}</MutedText>
        </View>
      </View>
      <TierComparison />
      <View className="grow justify-end gap-2">
        {isPro ? <ActivePlan /> : <PurchaseSection />}
      </View>
      <View className="-mt-3 flex-row flex-wrap justify-center">
        {billing.isSupported() && (
          <Button
            variant="link"
            label={t('paywall.terms')}
            onPress={() => openWebPage(app, billing.termsUrl)}
          />
        )}
        <Button
          variant="link"
          label={t('privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
      </View>
    </Screen>
  );
};
