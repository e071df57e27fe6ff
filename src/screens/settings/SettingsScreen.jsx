import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { FocusSettings } from './components/FocusSettings';

export const SettingsScreen = () => {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.title')} subtitle={t('settings.subtitle')}>
      <FocusSettings />
    </Screen>
  );
};
