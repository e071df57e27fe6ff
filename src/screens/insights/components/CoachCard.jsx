import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, MutedText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Gradient } from '../../../components/Gradient';
import { Notice } from '../../../components/Notice';
import { useLiveRegion } from '../../../components/useLiveRegion';
import { COLORS, GRADIENTS } from '../../../constants/theme';
import {
  useApp,
  useRuntime,
  useStored,
  useTier,
  useToday,
} from '../../../context/appHooks';
import { countRemainingInsights } from '../../../rules/insightQuota';
import { requestInsight } from '../../../store/insightActions';
import { updateSettings } from '../../../store/settingsActions';
import { CoachHeader } from './CoachHeader';
import { PayloadSheet } from './PayloadSheet';

const CoachControls = ({ tier, remainingCount, isWaiting }) => {
  const { t, i18n } = useTranslation();
  const app = useApp();
  const navigation = useNavigation();
  const isOnline = useRuntime(state => state.isOnline);
  const [outcome, setOutcome] = useState(null);
  const [isPayloadOpen, setIsPayloadOpen] = useState(false);
  // A message about the connection or the quota is out of date once either changes.
  useEffect(() => setOutcome(null), [isOnline, remainingCount]);

  const sendRequest = async () => {
    setOutcome(null);
    setOutcome(await requestInsight(app));
  };
  const approveAndSend = () =>
    updateSettings(app, { hasApprovedInsights: true }) && sendRequest();
  const messageKey = `insights.outcome.${outcome}`;

  return (
    <>
      <Notice message={i18n.exists(messageKey) && t(messageKey)} />
      <View className="-mb-2">
        <Button
          variant={remainingCount > 0 ? 'primary' : 'secondary'}
          label={t('insights.request')}
          isBusy={isWaiting}
          onPress={sendRequest}
        />
        {outcome === 'quota' && !tier.isPro && (
          <Button
            variant="link"
            icon="crown"
            label={t('insights.upgrade')}
            onPress={() =>
              navigation.navigate('Paywall', { reason: 'insights' })
            }
          />
        )}
        <Button
          variant="link"
          label={t('insights.payload.open')}
          onPress={() => setIsPayloadOpen(true)}
        />
      </View>
      {isPayloadOpen && (
        <PayloadSheet onClose={() => setIsPayloadOpen(false)} />
      )}
      {outcome === 'needsApproval' && (
        <PayloadSheet
          onApprove={approveAndSend}
          onClose={() => setOutcome(null)}
        />
      )}
    </>
  );
};

export const CoachCard = ({ insight }) => {
  const { t } = useTranslation();
  const isAvailable = useApp().services.coach.isAvailable();
  const tier = useTier();
  const today = useToday();
  const remainingCount = useStored(store =>
    countRemainingInsights(store.read('settings'), tier, today),
  );
  const isWaiting = useRuntime(state => state.insightRequest !== null);
  const idleText =
    insight?.text ??
    t(isAvailable ? 'insights.intro' : 'insights.notConfigured');
  const text = isWaiting ? t('insights.waiting') : idleText;
  const liveRegionProps = useLiveRegion(text);

  return (
    <View className="gap-3 overflow-hidden rounded-card border border-violet/40 p-4">
      <Gradient colors={GRADIENTS.coachCard} />
      <CoachHeader
        tier={tier}
        remainingCount={remainingCount}
        isAvailable={isAvailable}
      />
      <AppText color={COLORS.secondary} {...liveRegionProps}>
        {text}
      </AppText>
      {insight && !isWaiting && (
        <MutedText size="xs">{t('insights.disclaimer')}</MutedText>
      )}
      {isAvailable && (
        <CoachControls
          tier={tier}
          remainingCount={remainingCount}
          isWaiting={isWaiting}
        />
      )}
    </View>
  );
};
