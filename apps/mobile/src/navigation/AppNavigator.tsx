import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer, useIsFocused } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { Icon, TabScene } from '@/components';
import { useSession } from '@/hooks';
import { navigationTheme, usePalette } from '@/theme';
import { Header } from './Header';
import { linkingFor } from './linking';
import { navigationRef, openWaitingScreen } from './openScreen';
import { routes } from './routes';
import { TabBar } from './TabBar';
import { routesFor, tabsFor } from './tabs';

const Tabs = createBottomTabNavigator();
const Stack = createNativeStackNavigator();

function TabStack({ root }: { root: string }) {
  const { isAdmin } = useSession();
  return (
    <TabScene current={useIsFocused()}>
      <Stack.Navigator
        initialRouteName={root}
        screenOptions={{ header: (props) => <Header {...props} /> }}
      >
        {routesFor(isAdmin).map(([name, { title, screen }]) => (
          <Stack.Screen key={name} name={name} getComponent={screen} options={{ title }} />
        ))}
      </Stack.Navigator>
    </TabScene>
  );
}

export function AppNavigator() {
  const { isAdmin } = useSession();
  const colors = usePalette();
  const theme = useMemo(() => navigationTheme(colors), [colors]);
  const linking = useMemo(() => linkingFor(isAdmin), [isAdmin]);
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      linking={linking}
      onReady={openWaitingScreen}
    >
      <Tabs.Navigator
        backBehavior="history"
        tabBar={(props) => <TabBar {...props} />}
        screenOptions={{ headerShown: false }}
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
