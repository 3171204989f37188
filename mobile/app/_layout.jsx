import { preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import ConfirmHost from '../components/common/ConfirmHost';
import DataProvider from '../components/common/DataProvider';
import ToastHost from '../components/common/ToastHost';
import LockGate from '../components/lock/LockGate';
import SessionGate from '../components/session/SessionGate';
import { startApp } from '../services/startup';

export { default as ErrorBoundary } from '../components/common/Crash';

preventAutoHideAsync();
startApp();

const RootLayout = () => (
  <GestureHandlerRootView style={{ flex: 1 }}>
    <DataProvider>
      <StatusBar style="light" />
      <LockGate>
        <SessionGate />
        <ConfirmHost />
        <ToastHost />
      </LockGate>
    </DataProvider>
  </GestureHandlerRootView>
);

export default RootLayout;
