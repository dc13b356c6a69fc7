import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { deviceClient } from '@/client';
import { ConfirmProvider, ToastHost } from '@/components';
import { ErrorBoundary } from '@/ErrorBoundary';
import { Gate } from '@/Gate';
import { ThemeProvider } from '@/theme';

export function App({ client = deviceClient }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ThemeProvider>
          <ConfirmProvider>
            <ErrorBoundary>
              <Gate client={client} />
            </ErrorBoundary>
          </ConfirmProvider>
          <ToastHost />
          <StatusBar style="light" />
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
