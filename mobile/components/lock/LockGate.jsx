import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, Modal, Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { useLockStore } from '../../stores/lock';
import { useSessionStore } from '../../stores/session';
import { Gradient } from '../common';
import LockScreen from './LockScreen';

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // Hidden, not unmounted, so that the last screen keeps its place and its typed text.
  hidden: Platform.select({
    web: { visibility: 'hidden' },
    default: { opacity: 0, pointerEvents: 'none' },
  }),
});

/** Above dialogs too. iOS won't present a modal while another is open, so it gets the window. */
const TopLayer = ({ locked, children }) => {
  const { t } = useTranslation('lock');
  if (Platform.OS === 'ios') {
    return (
      <FullWindowOverlay unstable_accessibilityContainerViewIsModal>{children}</FullWindowOverlay>
    );
  }
  if (!locked) return children;
  return (
    <Modal
      aria-label={t('title')}
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={BackHandler.exitApp}
    >
      {children}
    </Modal>
  );
};

const LockGate = ({ children }) => {
  const signedIn = useSessionStore((state) => state.status === 'signedIn');
  const locked = useLockStore((state) => state.locked) && signedIn;
  const concealed = useLockStore((state) => state.concealed);

  useEffect(() => {
    if (locked) Keyboard.dismiss();
  }, [locked]);

  return (
    <View style={styles.fill}>
      <View aria-hidden={locked} collapsable={false} style={[styles.fill, locked && styles.hidden]}>
        {children}
      </View>
      {(locked || concealed) && (
        <TopLayer locked={locked}>
          <Gradient testID="lock-cover" style={StyleSheet.absoluteFill}>
            {locked && <LockScreen />}
          </Gradient>
        </TopLayer>
      )}
    </View>
  );
};

export default LockGate;
