import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Gradient } from '../../../components/Gradient';
import { Icon } from '../../../components/Icon';
import { COLORS, GRADIENTS } from '../../../constants/theme';

const QuotaBadge = ({ tier, remainingCount }) => {
  const { t } = useTranslation();
  if (remainingCount === 0) {
    return (
      <Badge
        color={COLORS.amber}
        text={t('insights.used', { limit: tier.insightsPerDay })}
      />
    );
  }
  return (
    !tier.isPro && (
      <Badge
        color={COLORS.primaryLight}
        text={t('insights.remaining', { count: remainingCount })}
      />
    )
  );
};

export const CoachHeader = ({ isAvailable, ...quota }) => {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap items-center gap-3">
      <View className="h-9 w-9 items-center justify-center">
        <Gradient colors={GRADIENTS.coachOrb} borderRadius={18} />
        <Icon name="coach" size={16} />
      </View>
      <AppText
        role="heading"
        aria-level={2}
        size="lg"
        weight="bold"
        className="grow"
      >
        {t('insights.coach')}
      </AppText>
      {isAvailable && <QuotaBadge {...quota} />}
    </View>
  );
};
