import { AppState } from 'react-native';
import NetInfo from '@react-native-community/netinfo';

// By default NetInfo tests reachability by calling a Google address.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network = {
  // isConnected is null while it is unknown.
  isOnline: async () => (await NetInfo.fetch()).isConnected !== false,

  isForeground: () => AppState.currentState !== 'background',

  /** Calls `listener` when the connection changes, and when the app enters or leaves the foreground. */
  subscribe: listener => {
    let lastConnection = null;
    // NetInfo also reports the current state at once, and each change of signal strength.
    const unsubscribeNetInfo = NetInfo.addEventListener(
      ({ type, isConnected }) => {
        const connection = `${type} ${isConnected}`;
        if (lastConnection !== null && connection !== lastConnection) {
          listener();
        }
        lastConnection = connection;
      },
    );
    const appStateSubscription = AppState.addEventListener(
      'change',
      state => state !== 'inactive' && listener(),
    );
    return () => {
      unsubscribeNetInfo();
      appStateSubscription.remove();
    };
  },
};
