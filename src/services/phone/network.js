import NetInfo from '@react-native-community/netinfo';

// By default NetInfo polls a Google address on iOS.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network = {
  subscribe: listener =>
    NetInfo.addEventListener(state => listener(state.isConnected === true)),
};
