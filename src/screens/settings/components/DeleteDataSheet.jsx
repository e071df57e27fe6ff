import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { showToast } from '../../../components/showToast';
import { TextField } from '../../../components/TextField';
import { useApp } from '../../../context/appHooks';
import { deleteAllData } from '../../../store/dataActions';

export const DeleteDataSheet = ({ onClose }) => {
  const { t } = useTranslation();
  const app = useApp();
  const [typedText, setTypedText] = useState('');
  const handleConfirm = async () => {
    if (await deleteAllData(app)) {
      onClose();
      showToast(t('data.deleted'));
    }
  };
  return (
    <ConfirmSheet
      title={t('data.deleteTitle')}
      body={t('data.deleteBody')}
      confirmLabel={t('data.deleteConfirm')}
      isDisabled={typedText.trim().toUpperCase() !== t('data.deleteWord')}
      onConfirm={handleConfirm}
      onClose={onClose}
    >
      <TextField
        label={t('data.deletePrompt')}
        autoCapitalize="characters"
        autoCorrect={false}
        value={typedText}
        onChangeText={setTypedText}
      />
    </ConfirmSheet>
  );
};
