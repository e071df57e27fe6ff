import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/IconButton';
import { Sheet } from '../../../components/Sheet';
import { TagOptions } from '../../../components/TagOptions';
import { TextField } from '../../../components/TextField';
import { useNameField } from '../../../components/useNameField';
import { COLORS } from '../../../constants/theme';
import { useApp } from '../../../context/appHooks';
import { getNameError } from '../../../rules/names';
import { MAX_TAG_NAME_LENGTH } from '../../../rules/tags';
import { ensureTag } from '../../../store/tagActions';
import { selectTag } from '../../../store/timerActions';

export const TagSheet = ({ tagId, onClose }) => {
  const { t } = useTranslation();
  const app = useApp();
  const [name, setName] = useState('');
  const { nameFieldProps, revealNameError } = useNameField(
    getNameError(name, MAX_TAG_NAME_LENGTH),
    MAX_TAG_NAME_LENGTH,
  );

  const handleSelect = nextTagId => {
    if (selectTag(app, nextTagId)) {
      onClose();
    }
  };

  const handleAdd = () => {
    revealNameError();
    const newTagId = ensureTag(app, name);
    if (newTagId !== null) {
      handleSelect(newTagId);
    }
  };

  const newTagField = (
    <TextField
      {...nameFieldProps}
      label={t('tags.new')}
      aria-label={t('common.name')}
      placeholder={t('tags.placeholder')}
      value={name}

      onChangeText={setName}
      onSubmitEditing={handleAdd}
      accessory={
        <IconButton
          label={t('tags.add')}
          icon="plus"
          color={COLORS.primaryLight}
          onPress={handleAdd}
        />
      }
    />
  );

  return (
    <Sheet title={t('tags.sheetTitle')} footer={newTagField} onClose={onClose}>
      <TagOptions tagId={tagId} onChange={handleSelect} />
    </Sheet>
  );
};
