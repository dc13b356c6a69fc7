import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer, useIsFocused } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, Scene } from '@/components';
import { useSession } from '@/hooks';
import { rememberScreens, screensBeforeReload } from '@/platform/reload';
import { navigationTheme, usePalette, useRoom } from '@/theme';
import { Header } from './Header';
import { linkingFor } from './linking';
import { navigationRef, openWaitingScreen } from './openScreen';
import { routes } from './routes';
import { TabBar } from './TabBar';
import { routesFor, tabsFor } from './tabs';

const Tabs = createBottomTabNavigator();
const Stack = createNativeStackNavigator();

function StackScene({ children }: { children: ReactNode }) {
  return <Scene current={useIsFocused()}>{children}</Scene>;
}

function TabStack({ root }: { root: string }) {
  const { isAdmin } = useSession();
  return (
    <Stack.Navigator
      initialRouteName={root}
      screenLayout={({ children }) => <StackScene>{children}</StackScene>}
      screenOptions={{
        header: (props) => <Header {...props} />,
        // Under an opaque screen a browser gives rows no height, and a list then draws them all.
        presentation: Platform.select({ web: 'transparentModal' }),
      }}
    >
      {routesFor(isAdmin).map(([name, { title, screen }]) => (
        <Stack.Screen key={name} name={name} getComponent={screen} options={{ title }} />
      ))}
    </Stack.Navigator>
  );
}

export function AppNavigator() {
  const { isAdmin } = useSession();
  const colors = usePalette();
  const theme = useMemo(() => navigationTheme(colors), [colors]);
  const linking = useMemo(() => linkingFor(isAdmin), [isAdmin]);
  const { wide } = useRoom();
  const { bottom } = useSafeAreaInsets();
  const [initialState] = useState(screensBeforeReload);
  // The next person to sign in starts afresh.
  useEffect(() => rememberScreens, []);
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      linking={linking}
      initialState={initialState}
      onStateChange={rememberScreens}
      onReady={openWaitingScreen}
    >
      <Tabs.Navigator
        backBehavior="history"
        tabBar={(props) => <TabBar {...props} />}
        screenOptions={{
          headerShown: false,
          ...(wide && { tabBarPosition: 'left', sceneStyle: { paddingBottom: bottom } }),
        }}
      >
        {tabsFor(isAdmin).map(({ name, root, icon, currentIcon }) => (
          <Tabs.Screen
            key={name}
            name={name}
            options={{
              title: routes[root].title,
              tabBarIcon: ({ focused, size }) => (
                <Icon
                  name={focused ? currentIcon : icon}
                  color={focused ? 'primary' : 'muted'}
                  size={size}
                />
              ),
            }}
          >
            {() => <TabStack root={root} />}
          </Tabs.Screen>
        ))}
      </Tabs.Navigator>
    </NavigationContainer>
  );
}
