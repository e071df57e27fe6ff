import { useTranslation } from 'react-i18next';
import { GroupLabel } from '../../components/AppText';
import { InfoCard } from '../../components/InfoCard';
import { Screen } from '../../components/Screen';
import { COLORS } from '../../constants/theme';

const PrivacyTopic = ({ topic, ...props }) => {
  const { t } = useTranslation();
  return (
    <InfoCard
      title={t(`privacy.${topic}.title`)}
      body={t(`privacy.${topic}.body`)}
      {...props}
    />
  );
};

export const PrivacyScreen = () => {
  const { t } = useTranslation();
  return (
    <Screen title={t('privacy.title')} subtitle={t('privacy.subtitle')}>
      <GroupLabel>{t('privacy.staysLabel')}</GroupLabel>
      <PrivacyTopic topic="local" icon="phone" color={COLORS.primaryLight} />
      <GroupLabel>{t('privacy.leavesLabel')}</GroupLabel>
      <PrivacyTopic topic="coach" icon="coach" color={COLORS.violet} />
      <PrivacyTopic topic="ads" icon="send" color={COLORS.sky} />
      <PrivacyTopic topic="store" icon="crown" color={COLORS.amber} />
      <PrivacyTopic topic="files" icon="export" color={COLORS.secondary} />
      <GroupLabel>{t('privacy.controlLabel')}</GroupLabel>
      <PrivacyTopic
        topic="deletion"
        icon="sliders"
        color={COLORS.primaryLight}
      />
    </Screen>
  );
};
