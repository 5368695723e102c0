import { useLayoutEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync as loadFonts } from 'expo-font';
import { I18nextProvider } from 'react-i18next';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { FONT_ASSETS } from './src/assets/fonts.js';
import AppNotice from './src/components/App/AppNotice.js';
import CrashBoundary from './src/components/App/CrashBoundary.js';
import LaunchView from './src/components/App/LaunchView.js';
import ToastHost from './src/components/App/ToastHost.js';
import { useFlushOnKeyDown } from './src/components/App/useFlushOnKeyDown';
import GestureRoot from './src/components/Common/GestureRoot';
import { AppContext } from './src/hooks/useAppContext.js';
import RootStack from './src/navigation/RootStack.js';
import { createAppContext } from './src/stores/createAppContext.js';

const FONTS = { ...FONT_ASSETS, ...Ionicons.font };

/** `services` are the platform's adapters, handed in by an entry point. `onReady` follows the first screen's render. */
const App = ({ services, initialNavigationState, onReady }) => {
  const [appContext] = useState(() => createAppContext(services));
  const [isStarted, setIsStarted] = useState(false);
  useFlushOnKeyDown();

  // A passive effect would wait for the launch view to be painted.
  useLayoutEffect(() => {
    Promise.allSettled([appContext.start(), loadFonts(FONTS)]).then(() =>
      setIsStarted(true),
    );
    return appContext.stop;
  }, [appContext]);

  return (
    <AppContext value={appContext}>
      <I18nextProvider i18n={appContext.i18n}>
        <GestureRoot style={styles.root}>
          <SafeAreaProvider>
            {isStarted ? (
              <CrashBoundary>
                <RootStack
                  initialState={initialNavigationState}
                  onReady={onReady}
                />
                <AppNotice />
                <ToastHost />
              </CrashBoundary>
            ) : (
              <LaunchView />
            )}
          </SafeAreaProvider>
        </GestureRoot>
      </I18nextProvider>
    </AppContext>
  );
};

const styles = StyleSheet.create({
  root: { flex: 1 },
});

export default App;
