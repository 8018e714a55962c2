import NetInfo from '@react-native-community/netinfo';

// NetInfo's own reachability check would call Google. The app asks its server's /health instead.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Tells when the device gains or loses a network. Returns how to stop. */
export const onNetworkChange = (listener: () => void): (() => void) => NetInfo.addEventListener(listener);
