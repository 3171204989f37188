import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { makeStyles, space } from '../../styles';
import Overlay from './Overlay';
import Statement from './Statement';

const useStyles = makeStyles(({ colors, radius }) => ({
  overlay: { justifyContent: 'center', paddingHorizontal: space.lg },
  card: {
    flexGrow: 0,
    alignSelf: 'center',
    width: '100%',
    maxWidth: 360,
    borderRadius: radius.xxl,
    backgroundColor: colors.card,
  },
  content: { gap: space.xl, padding: space.xxl },
}));

const Dialog = ({ icon, tone, title, message, children, ...props }) => {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const margins = { marginTop: top + space.lg, marginBottom: bottom + space.lg };
  return (
    <Overlay
      label={title}
      animationIn="fadeIn"
      animationOut="fadeOut"
      style={styles.overlay}
      {...props}
    >
      <ScrollView
        style={[styles.card, margins]}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
      >
        <Statement icon={icon} iconSize={64} tone={tone} title={title} message={message} />
        {children}
      </ScrollView>
    </Overlay>
  );
};

export default Dialog;
