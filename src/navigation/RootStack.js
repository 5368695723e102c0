import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';

import CrashBoundary from '../components/App/CrashBoundary.js';
import ProjectGate from '../components/App/ProjectGate.js';
import { palette } from '../constants/theme.js';
import { ROUTES } from './routes.js';

const Stack = createNativeStackNavigator();

const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: palette.page },
};

const LINKING = {
  prefixes: [],
  config: {
    initialRouteName: 'Projects',
    screens: Object.fromEntries(ROUTES.map(({ name, path }) => [name, path])),
  },
};

const renderScreenLayout = ({ route, navigation, children }) => (
  <CrashBoundary
    onBack={route.name === 'Projects' ? undefined : navigation.goBack}
  >
    {route.params?.projectId ? (
      <ProjectGate
        key={route.params.projectId}
        projectId={route.params.projectId}
      >
        {children}
      </ProjectGate>
    ) : (
      children
    )}
  </CrashBoundary>
);

const RootStack = ({ initialState }) => {
  const { t } = useTranslation();
  return (
    <NavigationContainer
      theme={NAVIGATION_THEME}
      linking={LINKING}
      initialState={initialState}
      documentTitle={{ formatter: () => t('common:appName') }}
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
