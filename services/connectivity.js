import NetInfo from '@react-native-community/netinfo';

// Only the link state is used, so NetInfo need not probe a third-party host.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const connectivity = {
  /** Calls `onChange(isOnline)` now and on every change. Returns the unsubscribe function. */
  subscribe(onChange) {
    // `isConnected` is null while the state is unknown.
    return NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));
  }
};
