import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DetailPane, useLargeText } from '../../hooks/useLayout';
import { makeStyles } from '../../styles';
import { goBack } from '../navigation/goBack';
import { Column, IconButton, Row, Text } from '../ui';
import Gradient from './Gradient';

const LONG_TITLE = 40;
// Beside the back button on a small phone, such a word would be broken in the larger type.
const LONG_WORD = /\S{16}/;

const useStyles = makeStyles(({ colors, radius, shadow, size, space }) => ({
  rounded: {
    borderBottomLeftRadius: radius.xxl,
    borderBottomRightRadius: radius.xxl,
    zIndex: 1,
    ...shadow.brand,
  },
  progress: { borderBottomLeftRadius: radius.xl, borderBottomRightRadius: radius.xl },
  content: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: size.content,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    paddingBottom: space.lg,
  },
  bar: { minHeight: size.touch },
  slot: { minWidth: size.touch },
  lip: {
    height: radius.xl,
    marginBottom: -1,
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    backgroundColor: colors.page,
  },
}));

/** Every screen's header. `form` is rounded, sheet (the page overlaps it) or progress. */
const Hero = ({ form = 'rounded', title, subtitle, back, right, alignStart, children }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const pane = useContext(DetailPane);
  const handleBack = back && !pane?.beside ? (pane?.onClose ?? goBack) : null;
  const large = useLargeText();
  const pinnedVariant = title?.length > LONG_TITLE || LONG_WORD.test(title) ? 'label' : 'heading';
  return (
    <Gradient style={[styles[form], { paddingTop: top }]}>
      <Column style={styles.content}>
        <Row style={title || back || right ? styles.bar : null}>
          {!alignStart && (
            <View style={styles.slot}>
              {handleBack && (
                <IconButton
                  variant="hero"
                  icon="arrow-left"
                  label={t('back')}
                  onPress={() => handleBack()}
                />
              )}
            </View>
          )}
          <Column gap={null} grow>
            {title ? (
              <Text
                role="heading"
                variant={back ? pinnedVariant : 'title'}
                color="onHero"
                center={!alignStart}
                numberOfLines={5}
                maxFontSizeMultiplier={back ? 1.2 : 1.4}
              >
                {title}
              </Text>
            ) : null}
            {subtitle ? (
              <Text color="onHero" center={!alignStart} maxFontSizeMultiplier={1.3}>
                {subtitle}
              </Text>
            ) : null}
          </Column>
          {(right || !large || !handleBack) && <Row style={styles.slot}>{right}</Row>}
        </Row>
        {children}
      </Column>
      {form === 'sheet' && <View style={styles.lip} />}
    </Gradient>
  );
};

export default Hero;
