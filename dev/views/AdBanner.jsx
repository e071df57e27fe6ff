import { useEffect } from 'react';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

export const ads = {
  state: createStore(() => ({ isFailing: false, requestCount: 0 })),
};

export const AdBanner = ({ width, isPersonalized, onLoad, onError }) => {
  const isFailing = useStore(ads.state, state => state.isFailing);
  useEffect(() => {
    ads.state.setState(({ requestCount }) => ({
      requestCount: requestCount + 1,
    }));
    if (isFailing) {
      onError();
    } else {
      onLoad();
    }
  }, [isFailing, onLoad, onError]);
  return (
    !isFailing && (
      <div className="ad-placeholder" style={{ width }}>
        {isPersonalized ? 'Personalized test ad' : 'Non-personalized test ad'}
      </div>
    )
  );
};
