import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';

import { useLockStore } from '../../stores/lock';
import { useTheme } from '../../styles';

const HIDDEN = { display: 'none' };

/** The one wrapper round react-native-modal, under `Dialog` and `Sheet`. */
const Overlay = ({ visible, label, onClose, onHidden, style, ...props }) => {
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
      style={[style, locked && HIDDEN]}
      aria-label={label}
      avoidKeyboard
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
      onModalHide={onHidden}
      {...props}
    />
  );
};

export default Overlay;
