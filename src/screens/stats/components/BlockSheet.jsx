import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import { showUndoToast } from '../../../components/showToast';
import { TagOptions } from '../../../components/TagOptions';
import { useApp } from '../../../context/appHooks';
import { useFormat } from '../../../context/FormatProvider';
import {
  canUndoDeletion,
  deleteSession,
  retagSession,
  undoDeletion,
} from '../../../store/sessionActions';
import { formatBlockTimes } from './formatBlockTimes';

export const BlockSheet = ({ block, onClose }) => {
  const { t } = useTranslation();
  const app = useApp();
  const format = useFormat();

  const handleDelete = () => {
    const deletion = deleteSession(app, block);
    if (deletion !== null) {
      onClose();
      showUndoToast(t('stats.log.deleted'), {
        onUndo: () => undoDeletion(app, deletion),
        canUndo: () => canUndoDeletion(app, deletion),
      });
    }
  };

  return (
    <Sheet
      title={formatBlockTimes(block, format)}
      footer={
        <Button
          variant="danger"
          icon="trash"
          label={t('stats.log.delete')}
          onPress={handleDelete}
        />
      }
      onClose={onClose}
    >
      <TagOptions
        tagId={block.tagId}
        onChange={tagId => retagSession(app, block, tagId) && onClose()}
      />
    </Sheet>
  );
};
