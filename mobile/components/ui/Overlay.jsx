import { useState } from 'react';
import { Platform, StyleSheet, useWindowDimensions } from 'react-native';
import Modal from 'react-native-modal';

import { useReducedMotion } from '../../hooks/useReducedMotion';
import { useLockStore } from '../../stores/lock';
import { useTheme } from '../../styles';
import KeyboardSpace from './KeyboardSpace';

const ORIENTATIONS = ['portrait', 'landscape'];
// On iOS, onModalHide comes while the native modal is still there and nothing else can be presented.
const HIDDEN_EVENT = Platform.OS === 'ios' ? 'onDismiss' : 'onModalHide';

const styles = StyleSheet.create({
  window: { margin: 0 },
  hidden: { display: 'none' },
  aboveKeyboard: { flex: 1, pointerEvents: 'box-none' },
});

/** The one wrapper round react-native-modal, under `Dialog` and `Sheet`. */
const Overlay = ({ visible, label, onClose, onHidden, style, children, ...props }) => {
  const { colors } = useTheme();
  const { width, height } = useWindowDimensions();
  const duration = useReducedMotion() ? 1 : 220;
  const locked = useLockStore((state) => state.locked);
  // An open one waits under the lock with its input kept. A new one would open above it.
  const [open, setOpen] = useState(false);
  if (open !== Boolean(visible) && !(visible && locked)) setOpen(Boolean(visible));
  return (
    <Modal
      isVisible={open}
      style={[styles.window, locked && styles.hidden]}
      aria-label={label}
      supportedOrientations={ORIENTATIONS}
      statusBarTranslucent
      deviceWidth={width}
      deviceHeight={height}
      backdropColor={colors.scrim}
      backdropOpacity={0.55}
      animationInTiming={duration}
      animationOutTiming={duration}
      backdropTransitionInTiming={duration}
      backdropTransitionOutTiming={1}
      onBackdropPress={onClose}
      onBackButtonPress={onClose}
      {...(onHidden && { [HIDDEN_EVENT]: onHidden })}
      {...props}
    >
      {/* The library's own avoidKeyboard does nothing on Android. */}
      <KeyboardSpace style={[styles.aboveKeyboard, style]}>{children}</KeyboardSpace>
    </Modal>
  );
};

export default Overlay;
