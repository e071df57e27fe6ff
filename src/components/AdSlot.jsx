import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MAX_CONTENT_WIDTH, SCREEN_GUTTER } from '../constants/layout';
import { useApp, useRuntime, useTier } from '../context/appHooks';
import { MutedText } from './AppText';
import { useContentArea } from './layoutHooks';

const CARD_PADDING = 9;

const AdCard = ({ isPersonalized }) => {
  const { t } = useTranslation();
  const { AdBanner } = useApp().services.views;
  const contentWidth = Math.min(useContentArea().width, MAX_CONTENT_WIDTH);
  const [isLoaded, setIsLoaded] = useState(false);
  const handleLoad = useCallback(() => setIsLoaded(true), []);
  const handleError = useCallback(() => setIsLoaded(false), []);
  // Until an ad has loaded, absolute positioning keeps the card out of the layout.
  const className = isLoaded
    ? 'items-center gap-1 rounded-card border border-border pb-3 pt-2'
    : 'absolute';
  return (
    <View className={className}>
      {isLoaded && <MutedText size="xs">{t('common.ad')}</MutedText>}
      <AdBanner
        width={Math.floor(contentWidth) - 2 * (SCREEN_GUTTER + CARD_PADDING)}
        isPersonalized={isPersonalized}
        onLoad={handleLoad}
        onError={handleError}
      />
    </View>
  );
};

export const AdSlot = () => {
  const { showsAds } = useTier();
  const isOnline = useRuntime(state => state.isOnline);
  const consent = useRuntime(state => state.consent);
  if (!showsAds || !isOnline || !consent?.canRequestAds) {
    return null;
  }
  return <AdCard isPersonalized={consent.allowsPersonalizedAds} />;
};
