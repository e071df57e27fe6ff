import { Linking } from 'react-native';

export const links = {
  open: url => Linking.openURL(url),
  /** Also delivers the link that opened the current Android activity or iOS process. */
  subscribe(listener) {
    Linking.getInitialURL().then(url => url && listener(url));
    const subscription = Linking.addEventListener('url', ({ url }) =>
      listener(url),
    );
    return () => subscription.remove();
  },
};
