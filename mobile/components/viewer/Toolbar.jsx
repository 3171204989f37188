import { useTranslation } from 'react-i18next';

import { useBottomClearance } from '../../hooks/useLayout';
import { makeStyles, space } from '../../styles';
import { IconButton, Row } from '../ui';

const useStyles = makeStyles(({ colors }) => ({
  bar: {
    justifyContent: 'center',
    paddingTop: space.xs,
    paddingHorizontal: space.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
}));

/** The zoom buttons, with any children between them. `onZoom` gets 1 or -1. */
const Toolbar = ({ onZoom, disabled, children }) => {
  const { t } = useTranslation('viewer');
  const styles = useStyles();
  const paddingBottom = useBottomClearance() + space.xs;
  return (
    <Row gap="lg" style={[styles.bar, { paddingBottom }]}>
      <IconButton
        icon="magnify-minus-outline"
        label={t('zoomOut')}
        disabled={disabled}
        onPress={() => onZoom(-1)}
      />
      {children}
      <IconButton
        icon="magnify-plus-outline"
        label={t('zoomIn')}
        disabled={disabled}
        onPress={() => onZoom(1)}
      />
    </Row>
  );
};

export default Toolbar;
