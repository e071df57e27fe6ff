import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { useApp } from '../../../context/appHooks';
import { deleteHabit } from '../../../store/habitActions';

/** `onArchive` returns whether the habit was saved. */
export const HabitRemovalButtons = ({ habit, onArchive, onRemoved }) => {
  const { t } = useTranslation();
  const app = useApp();
  const [isConfirming, setIsConfirming] = useState(false);
  const handleDelete = () => {
    if (deleteHabit(app, habit.id)) {
      setIsConfirming(false);
      onRemoved();
    }
  };
  return (
    <View className="mb-4 flex-row flex-wrap gap-2">
      {habit.active && (
        <Button
          variant="secondary"
          className="grow"
          icon="archive"
          label={t('habits.editor.archive')}
          onPress={() => onArchive() && onRemoved()}
        />
      )}
      <Button
        variant="danger"
        className="grow"
        icon="trash"
        label={t('habits.editor.delete')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('habits.editor.deleteTitle')}
          body={t('habits.editor.deleteBody', { name: habit.name })}
          confirmLabel={t('common.delete')}
          onConfirm={handleDelete}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </View>
  );
};
