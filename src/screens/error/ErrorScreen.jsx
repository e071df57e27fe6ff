import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { EmptyState } from '../../components/EmptyState';

/** Replaces the navigator after a render error. Resetting remounts it on the Timer. */
export const ErrorScreen = ({ resetErrorBoundary }) => {
  const { t } = useTranslation();
  return (
    <ScrollView
      className="bg-background"
      contentContainerClassName="w-full max-w-content grow justify-center self-center px-5 py-16"
    >
      <EmptyState
        icon="warning"
        title={t('errors.screen.title')}
        body={t('errors.screen.body')}
        actionLabel={t('errors.screen.action')}
        onAction={resetErrorBoundary}
      />
    </ScrollView>
  );
};
