import './locales';
import './services/accountData';

import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { DialogOverlay } from './components/DialogOverlay';
import { ErrorBoundary } from './components/ErrorBoundary';
import { CameraOverlay } from './components/media/CameraOverlay';
import { ToastOverlay } from './components/ToastOverlay';
import { useSwitcherCover } from './hooks/useSwitcherCover';
import { useTheme } from './hooks/useTheme';
import { AppNavigator } from './navigation/AppNavigator';
import { persistOptions, queryClient } from './services/QueryService';

export default function App() {
  const { dark } = useTheme();
  useSwitcherCover();
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
            <StatusBar style={dark ? 'light' : 'dark'} />
            <ErrorBoundary>
              <AppNavigator />
            </ErrorBoundary>
            <CameraOverlay />
            <DialogOverlay />
            <ToastOverlay />
          </PersistQueryClientProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
