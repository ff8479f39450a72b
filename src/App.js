import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect } from 'react';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { queryClient } from './api/queryClient';
import { Toasts } from './components/Toasts';
import { Navigator } from './navigation/Navigator';
import { useDevice } from './store/device';
import { restoreSession, useSession } from './store/session';
import { colors } from './theme';

export function App({ device }) {
  const isRestored = useSession(session => session.isRestored);
  useEffect(() => {
    useDevice.setState(device, true);
    restoreSession();
  }, [device]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <StatusBar barStyle="light-content" />
        <QueryClientProvider client={queryClient}>
          {isRestored && <Navigator />}
        </QueryClientProvider>
        <Toasts />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.navy },
});
