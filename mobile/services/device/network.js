import NetInfo from '@react-native-community/netinfo';

// NetInfo would otherwise poll a third party's host to see whether the internet is there.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Calls `listener(connected)` now and on each change. */
export const watchNetwork = (listener) =>
  NetInfo.addEventListener((state) => listener(state.isConnected !== false));
