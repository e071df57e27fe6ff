import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ColorField } from '../../components/ColorField';
import { Screen } from '../../components/Screen';
import { TextField } from '../../components/TextField';
import { useDraft } from '../../components/useDraft';
import { useNameField } from '../../components/useNameField';
import { useApp } from '../../context/appHooks';
import { getHabitErrors, MAX_HABIT_NAME_LENGTH } from '../../rules/habits';
import { createHabitDraft, saveHabit } from '../../store/habitActions';
import { findRow } from '../../utils/rows';
import { EmojiField } from './components/EmojiField';
import { HabitRemovalButtons } from './components/HabitRemovalButtons';
import { ReminderField } from './components/ReminderField';
import { WeekdayField } from './components/WeekdayField';

/** Edits the habit `route.params.habitId`, or creates one from the optional `starter` fields. */
export const HabitEditorScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const app = useApp();
  const { habitId, starter } = route.params;
  const { draft, updateDraft, closeEditor, discardSheet } = useDraft(
    () =>
      findRow(app.store.read('habits'), habitId) ?? {
        ...createHabitDraft(app),
        ...starter,
      },
  );
  const errors = getHabitErrors(draft);
  const { nameFieldProps, revealNameError } = useNameField(
    errors.name,
    MAX_HABIT_NAME_LENGTH,
  );

  const saveDraft = fields => {
    revealNameError();
    const outcome = saveHabit(app, { ...draft, ...fields });
    if (outcome === 'limitReached') {
      navigation.navigate('Paywall', { reason: 'habits' });
    }
    return outcome === 'saved';
  };

  return (
    <Screen
      title={t(habitId ? 'habits.edit' : 'habits.new')}
      gap={20}
      footer={
        <Button
          label={t('common.save')}
          onPress={() => saveDraft() && closeEditor()}
        />
      }
      overlay={discardSheet}
    >
      <TextField
        {...nameFieldProps}
        placeholder={t('habits.editor.placeholder')}
        autoFocus={!habitId && !starter}
        value={draft.name}
        onChangeText={name => updateDraft({ name })}
      />
      <WeekdayField
        days={draft.days}
        color={draft.color}
        error={errors.days && t('habits.editor.daysError')}
        onChange={days => updateDraft({ days })}
      />
      <EmojiField
        value={draft.icon}
        color={draft.color}
        onChange={icon => updateDraft({ icon })}
      />
      <ColorField
        value={draft.color}
        onChange={color => updateDraft({ color })}
      />
      <ReminderField
        reminderTime={draft.reminderTime}
        onChange={reminderTime => updateDraft({ reminderTime })}
      />
      {habitId && (
        <HabitRemovalButtons
          habit={draft}
          onArchive={() => saveDraft({ active: false })}
          onRemoved={() => closeEditor(navigation.popToTop)}
        />
      )}
    </Screen>
  );
};
