import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { showErrorToast, showToast } from '../../../components/showToast';
import { useBusyAction } from '../../../components/useBusyAction';
import { useApp } from '../../../context/appHooks';
import { showPrivacyOptions } from '../../../store/consentActions';

export const PrivacySettings = () => {
  const { t } = useTranslation();
  const app = useApp();
  const navigation = useNavigation();
  const [isOpening, openOptions] = useBusyAction(async () => {
    const outcome = await showPrivacyOptions(app);
    if (outcome === 'notRequired') {
      showToast(t('settings.privacyOutcome.notRequired'));
    } else if (outcome !== 'shown') {
      showErrorToast(t(`settings.privacyOutcome.${outcome}`));
    }
  });
  return (
    <ListGroup label={t('privacy.title')}>
      <ListRow
        icon="shield"
        title={t('settings.privacyPage')}
        onPress={() => navigation.navigate('Privacy')}
      />
      <ListRow
        icon="sliders"
        title={t('settings.privacyOptions')}
        isBusy={isOpening}
        onPress={openOptions}
      />
    </ListGroup>
  );
};
