import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from './ConfirmSheet';

/**
 * Holds the values of an editor screen, and asks before unsaved edits are discarded.
 * Render `discardSheet`, and call `closeEditor` after saving.
 */
export function useDraft(initialValues) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [savedValues] = useState(initialValues);
  const [draft, setDraft] = useState(savedValues);
  const [blockedAction, setBlockedAction] = useState(null);
  const isClosing = useRef(false);
  const isEdited = Object.keys(draft).some(
    key => draft[key] !== savedValues[key],
  );

  usePreventRemove(isEdited, ({ data }) =>
    isClosing.current
      ? navigation.dispatch(data.action)
      : setBlockedAction(data.action),
  );

  const closeEditor = (navigate = navigation.goBack) => {
    if (!isClosing.current) {
      isClosing.current = true;
      navigate();
    }
  };

  const discardEdits = () => {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  };

  const discardSheet = blockedAction && (
    <ConfirmSheet
      title={t('common.discard.title')}
      body={t('common.discard.body')}
      confirmLabel={t('common.discard.confirm')}
      onConfirm={discardEdits}
      onClose={() => setBlockedAction(null)}
    />
  );

  return {
    draft,
    updateDraft: fields => setDraft(current => ({ ...current, ...fields })),
    closeEditor,
    discardSheet,
  };
}
