import { ScrollView } from 'react-native';

import { makeStyles } from '../../styles';
import Overlay from './Overlay';
import Statement from './Statement';

const useStyles = makeStyles(({ colors, radius, space }) => ({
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
  return (
    <Overlay label={title} animationIn="fadeIn" animationOut="fadeOut" {...props}>
      <ScrollView style={styles.card} contentContainerStyle={styles.content}>
        <Statement icon={icon} iconSize={64} tone={tone} title={title} message={message} />
        {children}
      </ScrollView>
    </Overlay>
  );
};

export default Dialog;
