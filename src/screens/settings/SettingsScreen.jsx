import { useTranslation } from 'react-i18next';
import { version } from '../../../package.json';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { PermissionBanner } from '../../components/PermissionBanner';
import { Screen } from '../../components/Screen';
import { ToggleRow } from '../../components/ToggleRow';
import { useApp, useSetting } from '../../context/appHooks';
import { updateSettings } from '../../store/settingsActions';
import { DataSettings } from './components/DataSettings';
import { FocusSettings } from './components/FocusSettings';
import { PrivacySettings } from './components/PrivacySettings';
import { ProSettings } from './components/ProSettings';

export const SettingsScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const app = useApp();
  const isRemindersOn = useSetting('remindersOn');
  return (
    <Screen title={t('settings.title')} subtitle={t('settings.subtitle')}>
      <FocusSettings />
      <ListGroup label={t('settings.reminders')}>
        <ToggleRow
          icon="bell"
          title={t('settings.habitReminders')}
          isOn={isRemindersOn}
          onChange={remindersOn => updateSettings(app, { remindersOn })}
        />
      </ListGroup>
      <PermissionBanner />
      <ProSettings />
      <PrivacySettings />
      <DataSettings />
      <ListGroup label={t('settings.about')}>
        <ListRow
          icon="document"
          title={t('settings.licenses')}
          onPress={() => navigation.navigate('Licenses')}
        />
        <ListRow icon="info" title={t('settings.version')} value={version} />
      </ListGroup>
    </Screen>
  );
};
