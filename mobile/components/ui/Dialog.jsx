import { ScrollView } from 'react-native';

import { makeStyles } from '../../styles';
import IconTile from './IconTile';
import { Column } from './Layout';
import Overlay from './Overlay';
import Text from './Text';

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
  heading: { alignItems: 'center' },
}));

const Dialog = ({ icon, tone, title, message, children, ...props }) => {
  const styles = useStyles();
  return (
    <Overlay label={title} animationIn="fadeIn" animationOut="fadeOut" {...props}>
      <ScrollView style={styles.card} contentContainerStyle={styles.content}>
        <Column style={styles.heading}>
          {icon ? <IconTile icon={icon} tone={tone} size={64} round /> : null}
          <Text variant="heading" center>
            {title}
          </Text>
          {message ? (
            <Text color="secondary" center>
              {message}
            </Text>
          ) : null}
        </Column>
        {children}
      </ScrollView>
    </Overlay>
  );
};

export default Dialog;
