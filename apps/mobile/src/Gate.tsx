import type { Client } from '@ngo/offline';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { startClient } from '@/client';
import { Button } from '@/components';
import { SessionProvider } from '@/context/SessionProvider';
import { describeError } from '@/describeError';
import { t } from '@/i18n';
import { AppNavigator } from '@/navigation/AppNavigator';
import { reportException } from '@/platform/crashReports';
import { becomeOnlyInstance } from '@/platform/onlyInstance';
import { BrandScreen } from '@/screens/auth/BrandScreen';
import { SignedOut } from '@/screens/auth/SignedOut';
import { useAppFonts } from '@/theme';

/** Picks loading, sign-in or the tabs. Being offline never holds it up. */
export function Gate({ client }: { client: Client }) {
  const fontsReady = useAppFonts();
  const state = useSyncExternalStore(client.state.subscribe, client.state.get);
  const [secondTab, setSecondTab] = useState(false);
  const [failure, setFailure] = useState<string>();

  useEffect(() => {
    if (failure) return;
    becomeOnlyInstance(() => setSecondTab(true))
      .then(() => startClient(client))
      .catch((error: unknown) => {
        reportException(error);
        setFailure(describeError(error));
      });
  }, [client, failure]);

  if (!fontsReady) return <BrandScreen />;
  if (failure) {
    return (
      <BrandScreen title={t.auth.cannotOpen} message={failure}>
        <Button label={t.common.retry} onPress={() => setFailure(undefined)} />
      </BrandScreen>
    );
  }
  if (state.phase === 'starting') return <BrandScreen {...(secondTab && t.auth.secondTab)} />;
  if (state.phase === 'signed_out') return <SignedOut client={client} {...state} />;
  return (
    <SessionProvider client={client} workspace={state.workspace}>
      <AppNavigator />
    </SessionProvider>
  );
}
