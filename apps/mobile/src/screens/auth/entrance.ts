import type { Api, Client, SessionEnd } from '@ngo/offline';
import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { createContext, use } from 'react';
import { toastFailure } from '@/components';

export type EntranceParams = {
  SignIn: undefined;
  Awaiting: undefined;
  Reset: undefined;
  Activate: { requested?: 'mail' | 'no-mail' } | undefined;
  Setup: { code?: string } | undefined;
};

interface Entrance {
  client: Client;
  api: Api;
  ended?: SessionEnd;
  /** Carried between screens here, since a param would end up in the browser's history. */
  email: string;
  setEmail: (email: string) => void;
  /** Absent in a browser, whose server is the one that served the page. */
  changeServer?: () => void;
}

export const EntranceContext = createContext<Entrance | null>(null);

/** What the screens before sign-in share. */
export function useEntrance() {
  const navigation = useNavigation<NativeStackNavigationProp<EntranceParams>>();
  const entrance = use(EntranceContext);
  if (!entrance) throw new Error('No server has been chosen.');
  const signIn = (credentials: { email: string; password: string }) =>
    entrance.client.signIn(entrance.api.server, credentials);
  const backToSignIn = () => navigation.popTo('SignIn');
  return {
    ...entrance,
    navigation,
    signIn,
    backToSignIn,
    /** The code is spent by now, so after a failure the way on is an ordinary sign-in. */
    signInAfterCode: (credentials: Parameters<typeof signIn>[0]) =>
      signIn(credentials).catch((error: unknown) => {
        toastFailure(error);
        backToSignIn();
      }),
  };
}
