import { useMemo } from 'react';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';

import CrashBoundary from '../components/App/CrashBoundary.js';
import ProjectGate from '../components/App/ProjectGate.js';
import { palette } from '../constants/theme.js';
import { useStores } from '../hooks/useAppContext.js';
import { createLinking } from './createLinking.js';
import { formatPageTitle } from './formatPageTitle.js';
import { ROUTES } from './routes.js';
import { usePageLanguage } from './usePageLanguage';

const Stack = createNativeStackNavigator();

const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: palette.page },
};

const renderScreenLayout = ({ route, navigation, children }) => (
  <CrashBoundary
    onBack={route.name === 'Projects' ? undefined : navigation.goBack}
  >
    {route.params?.projectId ? (
      <ProjectGate
        key={route.params.projectId}
        projectId={route.params.projectId}
        showsPendingEdits={
          ROUTES.find(({ name }) => name === route.name).showsPendingEdits
        }
      >
        {children}
      </ProjectGate>
    ) : (
      children
    )}
  </CrashBoundary>
);

const RootStack = ({ initialState, onReady }) => {
  const { t, i18n } = useTranslation();
  const stores = useStores();
  const linking = useMemo(
    () => createLinking(() => stores.projects.getState().rows),
    [stores],
  );
  usePageLanguage(i18n.language);

  return (
    <NavigationContainer
      theme={NAVIGATION_THEME}
      linking={linking}
      initialState={initialState}
      onReady={onReady}
      documentTitle={{
        formatter: (options, route) => formatPageTitle(route, t),
      }}
    >
      <Stack.Navigator
        screenLayout={renderScreenLayout}
        screenOptions={{ headerShown: false }}
      >
        {ROUTES.map(({ name, component, options }) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component}
            options={options}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
};

export default RootStack;
