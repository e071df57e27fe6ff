import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AdSlot } from '../../components/AdSlot';
import { MutedText, GroupLabel } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { useStored, useToday } from '../../context/appHooks';
import { getRangeStart } from '../../rules/days';
import { CoachCard } from './components/CoachCard';
import { PastInsight } from './components/PastInsight';
import { PatternCards } from './components/PatternCards';

const RECENT_DAY_COUNT = 90;

const renderInsight = ({ item }) => <PastInsight insight={item} />;

/** Reads recent insights only, until the list has been scrolled to their end. */
function useInsights(today) {
  const [needsOlder, setNeedsOlder] = useState(false);
  const insights = useStored(store => {
    const recent = store.readHistory(
      'insights',
      getRangeStart(today, RECENT_DAY_COUNT),
    );
    return needsOlder || recent.length === 0
      ? store.readHistory('insights')
      : recent;
  });
  return {
    newestFirst: [...insights].reverse(),
    loadOlder: () => setNeedsOlder(true),
  };
}

export const InsightsScreen = () => {
  const { t } = useTranslation();
  const today = useToday();
  const { newestFirst, loadOlder } = useInsights(today);
  const currentInsight = newestFirst.find(
    insight => insight.localDate === today,
  );
  const pastInsights = newestFirst.filter(
    insight => insight !== currentInsight,
  );

  const header = (
    <View className="gap-3">
      <CoachCard insight={currentInsight} />
      <GroupLabel>{t('insights.patterns.label')}</GroupLabel>
      <PatternCards />
      <AdSlot />
      {(pastInsights.length > 0 || !currentInsight) && (
        <GroupLabel>{t('insights.past')}</GroupLabel>
      )}
      {newestFirst.length === 0 && (
        <Card>
          <MutedText>{t('insights.pastEmpty')}</MutedText>
        </Card>
      )}
    </View>
  );

  return (
    <Screen
      kind="tab"
      title={t('common.tab.Insights')}
      subtitle={t('insights.subtitle')}
      list={{
        data: pastInsights,
        renderItem: renderInsight,
        initialNumToRender: 3,
        onEndReached: loadOlder,
        onEndReachedThreshold: 0.5,
        ListHeaderComponent: header,
      }}
    />
  );
};
