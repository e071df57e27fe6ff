import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ColorField } from '../../components/ColorField';
import { ListGroup } from '../../components/ListGroup';
import { Screen } from '../../components/Screen';
import { TextField } from '../../components/TextField';
import { ToggleRow } from '../../components/ToggleRow';
import { useDraft } from '../../components/useDraft';
import { useNameField } from '../../components/useNameField';
import { useApp, useTable } from '../../context/appHooks';
import { getTagNameError, MAX_TAG_NAME_LENGTH } from '../../rules/tags';
import { createTagDraft, saveTag } from '../../store/tagActions';
import { findRow } from '../../utils/rows';

export const TagEditorScreen = ({ route }) => {
  const { t } = useTranslation();
  const app = useApp();
  const tags = useTable('tags');
  const { tagId } = route.params;
  const { draft, updateDraft, closeEditor, discardSheet } = useDraft(
    () => findRow(tags, tagId) ?? createTagDraft(app),
  );
  const { nameFieldProps, revealNameError } = useNameField(
    getTagNameError(draft, tags),
    MAX_TAG_NAME_LENGTH,
  );

  const handleSave = () => {
    revealNameError();
    if (saveTag(app, draft)) {
      closeEditor();
    }
  };

  return (
    <Screen
      title={t(tagId ? 'tags.edit' : 'tags.new')}
      gap={20}
      footer={<Button label={t('common.save')} onPress={handleSave} />}
      overlay={discardSheet}
    >
      <TextField
        {...nameFieldProps}
        placeholder={t('tags.placeholder')}
        autoFocus={!tagId}
        value={draft.name}
        onChangeText={name => updateDraft({ name })}
      />
      <ColorField
        value={draft.color}
        onChange={color => updateDraft({ color })}
      />
      <ListGroup>
        <ToggleRow
          icon="billable"
          title={t('tags.billable')}
          subtitle={t('tags.billableHint')}
          isOn={draft.billable}
          onChange={billable => updateDraft({ billable })}
        />
        {tagId && (
          <ToggleRow
            icon="archive"
            title={t('common.archived')}
            subtitle={t('tags.archivedHint')}
            isOn={draft.archived}
            onChange={archived => updateDraft({ archived })}
          />
        )}
      </ListGroup>
    </Screen>
  );
};
