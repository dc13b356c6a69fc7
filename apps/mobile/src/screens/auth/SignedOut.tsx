import type { Client, SessionEnd } from '@ngo/offline';
import { NavigationContainer, type LinkingOptions } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';
import { t } from '@/i18n';
import { linkPrefixes } from '@/navigation/linking';
import { ownServer } from '@/platform/ownServer';
import { navigationTheme, onIndigo } from '@/theme';
import { ActivateScreen } from './ActivateScreen';
import { AwaitingScreen } from './AwaitingScreen';
import { EntranceContext, type EntranceParams } from './entrance';
import { ResetScreen } from './ResetScreen';
import { ServerScreen } from './ServerScreen';
import { SetupScreen } from './SetupScreen';
import { SignInScreen } from './SignInScreen';

const Stack = createNativeStackNavigator<EntranceParams>();
const theme = navigationTheme(onIndigo);
const linking: LinkingOptions<EntranceParams> = {
  prefixes: linkPrefixes,
  config: {
    initialRouteName: 'SignIn',
    screens: {
      SignIn: 'sign-in',
      Awaiting: 'awaiting-activation',
      Reset: 'reset',
      Activate: 'activate',
      Setup: 'setup',
    },
  },
};

interface Props {
  client: Client;
  lastServer?: string;
  ended?: SessionEnd;
}

export function SignedOut({ client, lastServer, ended }: Props) {
  const [server, setServer] = useState(ownServer ?? lastServer);
  const [changing, setChanging] = useState(false);
  const [email, setEmail] = useState('');

  if (!server || changing) {
    const choose = (address: string) => {
      setServer(address);
      setChanging(false);
    };
    return <ServerScreen client={client} current={server} onChoose={choose} />;
  }

  const changeServer = ownServer ? undefined : () => setChanging(true);
  const api = client.apiAt(server);
  return (
    <EntranceContext value={{ client, api, ended, email, setEmail, changeServer }}>
      <NavigationContainer theme={theme} linking={linking}>
        <Stack.Navigator screenOptions={{ headerShown: false, title: t.common.appName }}>
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="Awaiting" component={AwaitingScreen} />
          <Stack.Screen name="Reset" component={ResetScreen} />
          <Stack.Screen name="Activate" component={ActivateScreen} />
          <Stack.Screen name="Setup" component={SetupScreen} />
        </Stack.Navigator>
      </NavigationContainer>
    </EntranceContext>
  );
}
