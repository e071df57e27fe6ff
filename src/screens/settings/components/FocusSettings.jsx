import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { Stepper } from '../../../components/Stepper';
import { useApp, useTable } from '../../../context/appHooks';
import {
  DAILY_GOAL_RANGE,
  LONG_BREAK_INTERVALS,
} from '../../../rules/settings';
import { FOCUS_LENGTHS_MIN } from '../../../rules/timer';
import {
  setDefaultFocusLength,
  updateSettings,
} from '../../../store/settingsActions';
import { ChoiceRow } from './ChoiceRow';

export const FocusSettings = () => {
  const { t } = useTranslation();
  const app = useApp();
  const settings = useTable('settings');
  const navigation = useNavigation();
  const activeTags = useTable('tags').filter(tag => !tag.archived);
  return (
    <ListGroup label={t('settings.focus')}>
      <ListRow
        icon="goal"
        title={t('settings.dailyGoal')}
        control={
          <Stepper
            label={t('settings.dailyGoal')}
            value={settings.dailyGoal}
            {...DAILY_GOAL_RANGE}
            onChange={dailyGoal => updateSettings(app, { dailyGoal })}
          />
        }
      />
      <ChoiceRow
        icon="timer"
        title={t('settings.defaultLength')}
        value={settings.defaultFocusMin}
        values={FOCUS_LENGTHS_MIN}
        getLabel={count => t('common.minutes', { count })}
        onChange={minutes => setDefaultFocusLength(app, minutes)}
      />
      <ChoiceRow
        icon="mug"
        title={t('settings.longBreak')}
        value={settings.longBreakEvery}
        values={LONG_BREAK_INTERVALS}
        getLabel={count => t('settings.blocks', { count })}
        onChange={longBreakEvery => updateSettings(app, { longBreakEvery })}
      />
      <ListRow
        icon="tag"
        title={t('tags.title')}
        value={activeTags.length}
        onPress={() => navigation.navigate('Tags')}
      />
    </ListGroup>
  );
};
