import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { makeStyles } from '../../styles';
import IconButton from './IconButton';
import { Row } from './Layout';
import Overlay from './Overlay';
import Text from './Text';

const useStyles = makeStyles(({ colors, radius, space }) => ({
  overlay: { justifyContent: 'flex-end' },
  sheet: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 560,
    maxHeight: '88%',
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    backgroundColor: colors.page,
    boxShadow: `0 0 0 1px ${colors.border}`,
  },
  header: { paddingLeft: space.xl, paddingRight: space.sm, paddingTop: space.md },
  title: { flex: 1 },
  content: { gap: space.lg, padding: space.xl, paddingTop: space.sm },
  footer: { gap: space.sm, padding: space.lg, borderTopWidth: 1, borderTopColor: colors.border },
}));

const Sheet = ({ title, footer, children, ...props }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <Overlay label={title} style={styles.overlay} {...props}>
      <View style={[styles.sheet, { paddingBottom: bottom }]}>
        <Row style={styles.header}>
          <Text variant="heading" style={styles.title}>
            {title}
          </Text>
          <IconButton icon="close" label={t('close')} onPress={props.onClose} />
        </Row>
        <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
          {children}
        </ScrollView>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </Overlay>
  );
};

export default Sheet;
