import { useWindowDimensions } from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';

import { useTheme } from '../../styles';

/** The one wrapper round react-native-modal, under `Dialog` and `Sheet`. */
const Overlay = ({ visible, label, onClose, onHidden, ...props }) => {
  const { colors } = useTheme();
  const { width, height } = useWindowDimensions();
  const duration = useReducedMotion() ? 1 : 220;
  return (
    <Modal
      isVisible={visible}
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
