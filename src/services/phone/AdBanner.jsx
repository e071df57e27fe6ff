import { ADMOB_BANNER_ID_ANDROID, ADMOB_BANNER_ID_IOS } from '@env';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import mobileAds, {
  BannerAd,
  BannerAdSize,
  TestIds,
} from 'react-native-google-mobile-ads';

const UNIT_ID =
  Platform.select({
    android: ADMOB_BANNER_ID_ANDROID,
    ios: ADMOB_BANNER_ID_IOS,
  }) || TestIds.ADAPTIVE_BANNER;
const MAX_HEIGHT = 100;

/** The only code that starts the ads SDK. AdSlot mounts it once consent allows ads. */
export const AdBanner = ({ width, isPersonalized, onLoad, onError }) => {
  const [isSdkReady, setIsSdkReady] = useState(false);
  useEffect(() => {
    mobileAds()
      .initialize()
      .then(() => setIsSdkReady(true), onError);
  }, [onError]);

  return (
    isSdkReady && (
      <BannerAd
        unitId={UNIT_ID}
        size={BannerAdSize.INLINE_ADAPTIVE_BANNER}
        width={width}
        maxHeight={MAX_HEIGHT}
        requestOptions={{ requestNonPersonalizedAdsOnly: !isPersonalized }}
        onAdLoaded={onLoad}
        onAdFailedToLoad={onError}
      />
    )
  );
};
