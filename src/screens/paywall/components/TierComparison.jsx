import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, MutedText } from '../../../components/AppText';
import { ListGroup } from '../../../components/ListGroup';
import { COLORS } from '../../../constants/theme';
import { TIERS } from '../../../rules/entitlement';

const describeFlag = (isIncluded, t) =>
  t(isIncluded ? 'paywall.yes' : 'paywall.no');

const FEATURE_DESCRIBERS = {
  timer: (_tier, t) => describeFlag(true, t),
  habits: ({ maxActiveHabits }, t) =>
    maxActiveHabits === Infinity ? t('paywall.unlimited') : maxActiveHabits,
  insights: (tier, t) => t('paywall.perDay', { count: tier.insightsPerDay }),
  stats: (tier, t) => t(`common.range.${tier.statsDayCount}`),
  heatmaps: (tier, t) => t(`common.range.${tier.heatmapDayCount}`),
  export: (tier, t) => describeFlag(tier.canExportCsv, t),
  adFree: (tier, t) => describeFlag(!tier.showsAds, t),
};

const ComparisonRow = ({ feature, free, pro, ...props }) => (
  <View
    className="flex-row flex-wrap items-center justify-end px-4 py-2.5"
    {...props}
  >
    <AppText size="sm" weight="medium" className="grow">
      {feature}
    </AppText>
    <View className="flex-row">
      <MutedText className="min-w-14 px-1 text-center">{free}</MutedText>
      <AppText
        size="sm"
        weight="bold"
        color={COLORS.primaryLight}
        className="min-w-[72px] pl-1 text-center"
      >
        {pro}
      </AppText>
    </View>
  </View>
);

export const TierComparison = () => {
  const { t } = useTranslation();
  return (
    <ListGroup>
      <ComparisonRow
        aria-hidden
        free={t('paywall.free')}
        pro={t('paywall.pro')}
      />
      {Object.entries(FEATURE_DESCRIBERS).map(([key, describeTier]) => {
        const cells = {
          feature: t(`paywall.feature.${key}`),
          free: describeTier(TIERS.free, t),
          pro: describeTier(TIERS.pro, t),
        };
        return (
          <ComparisonRow
            key={key}
            accessible
            role="group"
            aria-label={t('paywall.rowSummary', cells)}
            {...cells}
          />
        );
      })}
    </ListGroup>
  );
};
