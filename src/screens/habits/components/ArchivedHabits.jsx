import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ListGroup } from '../../../components/ListGroup';
import { Touchable } from '../../../components/Touchable';
import { COLORS } from '../../../constants/theme';
import { useApp } from '../../../context/appHooks';
import { saveHabit } from '../../../store/habitActions';
import { HabitEmoji } from './HabitEmoji';

export const ArchivedHabits = ({ habits }) => {
  const { t } = useTranslation();
  const app = useApp();
  const navigation = useNavigation();
  if (habits.length === 0) {
    return null;
  }
  const restoreHabit = id => {
    if (saveHabit(app, { id, active: true }) === 'limitReached') {
      navigation.navigate('Paywall', { reason: 'habits' });
    }
  };
  return (
    <ListGroup label={t('common.archived')}>
      {habits.map(habit => (
        <View
          key={habit.id}
          className="flex-row flex-wrap items-center justify-end py-2 pl-4"
        >
          <Touchable
            onPress={() =>
              navigation.navigate('HabitDetail', { habitId: habit.id })
            }
            className="min-w-[60%] flex-1 flex-row items-center gap-3"
          >
            <HabitEmoji habit={habit} />
            <AppText weight="medium" color={COLORS.muted} className="flex-1">
              {habit.name}
            </AppText>
          </Touchable>
          <Button
            variant="link"
            label={t('habits.restore')}
            aria-label={t('habits.restoreNamed', { name: habit.name })}
            onPress={() => restoreHabit(habit.id)}
          />
        </View>
      ))}
    </ListGroup>
  );
};
