import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, GroupLabel } from '../../../components/AppText';
import { EmptyState } from '../../../components/EmptyState';
import { Touchable } from '../../../components/Touchable';
import { HABIT_STARTERS } from '../../../constants/habitOptions';
import { HabitEmoji } from './HabitEmoji';

export const HabitsEmptyState = ({ onAdd }) => {
  const { t } = useTranslation();
  const starters = Object.entries(HABIT_STARTERS).map(([key, fields]) => ({
    ...fields,
    name: t(`habits.starter.${key}`),
  }));
  return (
    <View className="mb-3 gap-3">
      <EmptyState
        icon="seedling"
        title={t('habits.empty.title')}
        body={t('habits.empty.body')}
        actionLabel={t('habits.add')}
        onAction={() => onAdd()}
      />
      <GroupLabel>{t('habits.startersLabel')}</GroupLabel>
      <View className="flex-row flex-wrap gap-2.5">
        {starters.map(starter => (
          <Touchable
            key={starter.name}
            label={starter.name}
            onPress={() => onAdd(starter)}
            className="min-w-[48%] grow flex-row items-center gap-2.5 rounded-card border border-border/50 bg-card p-3"
          >
            <HabitEmoji habit={starter} />
            <AppText weight="bold">{starter.name}</AppText>
          </Touchable>
        ))}
      </View>
    </View>
  );
};
