import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, MutedText } from './AppText';
import { IconButton } from './IconButton';

const MAX_LARGE_TITLE_LENGTH = 20;

export const ScreenHeader = ({ kind, title, subtitle, actions }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const goBack = () => navigation.goBack();
  return (
    <View className="w-full max-w-content flex-row items-center gap-3 self-center px-5 pb-2">
      {kind === 'pushed' && (
        <IconButton label={t('common.back')} icon="back" onPress={goBack} />
      )}
      <View className="flex-1">
        <AppText
          role="heading"
          size={title.length > MAX_LARGE_TITLE_LENGTH ? 17 : 24}
          weight="bold"
        >
          {title}
        </AppText>
        {subtitle && <MutedText size={14}>{subtitle}</MutedText>}
      </View>
      {actions}
      {kind === 'tab' && (
        <IconButton
          label={t('settings.title')}
          icon="settings"
          onPress={() => navigation.navigate('Settings')}
        />
      )}
      {kind === 'modal' && (
        <IconButton label={t('common.close')} icon="close" onPress={goBack} />
      )}
    </View>
  );
};
