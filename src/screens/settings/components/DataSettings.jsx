import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { useBusyAction } from '../../../components/useBusyAction';
import { COLORS } from '../../../constants/theme';
import { useApp } from '../../../context/appHooks';
import { pickBackup } from '../../../store/dataActions';
import { exportBackup } from '../../../store/exportActions';
import { DeleteDataSheet } from './DeleteDataSheet';
import { RestoreErrorSheet, RestoreSheet } from './RestoreSheet';

export const DataSettings = () => {
  const { t } = useTranslation();
  const app = useApp();
  const [pickedFile, setPickedFile] = useState(null);
  const [isDeleteOpen, setIsDeleteOpen] = useState(false);
  const [isBackingUp, runBackup] = useBusyAction(() => exportBackup(app));
  const [isPicking, runPicker] = useBusyAction(async () =>
    setPickedFile(await pickBackup(app)),
  );
  const closePickedFile = () => setPickedFile(null);
  return (
    <>
      <ListGroup label={t('data.label')}>
        <ListRow
          icon="export"
          title={t('data.backUp')}
          subtitle={t('data.backUpHint')}
          isBusy={isBackingUp}
          onPress={runBackup}
        />
        <ListRow
          icon="restore"
          title={t('data.restore')}
          isBusy={isPicking}
          onPress={runPicker}
        />
        <ListRow
          icon="trash"
          title={t('data.delete')}
          color={COLORS.danger}
          onPress={() => setIsDeleteOpen(true)}
        />
      </ListGroup>
      {pickedFile?.backup && (
        <RestoreSheet backup={pickedFile.backup} onClose={closePickedFile} />
      )}
      {pickedFile?.error && (
        <RestoreErrorSheet {...pickedFile} onClose={closePickedFile} />
      )}
      {isDeleteOpen && (
        <DeleteDataSheet onClose={() => setIsDeleteOpen(false)} />
      )}
    </>
  );
};
