import { CameraView } from 'expo-camera';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BARCODE_TYPES, toReading } from '../../services/device/barcodes';
import { makeStyles, radius } from '../../styles';
import { Text } from '../ui';

const SETTINGS = { barcodeTypes: BARCODE_TYPES };
const EDGE = 4;

const useStyles = makeStyles(({ colors, space }) => ({
  // It reaches under the hero's round corners.
  stage: { flex: 1, marginTop: -radius.xxl, overflow: 'hidden', backgroundColor: colors.scrim },
  overlay: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xxl,
    padding: space.xxl,
    paddingTop: space.xxl + radius.xxl,
  },
  frame: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 320,
    height: 240,
    borderRadius: radius.xl,
    // The shadow dims all but the frame, so that it shows on a white pack too.
    boxShadow: `0 0 0 2000px ${colors.scrim}80`,
  },
  corner: { position: 'absolute', width: 44, height: 44, borderColor: colors.lime },
  hint: {
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.xl,
    backgroundColor: `${colors.scrim}B3`,
  },
}));

const corners = ['Top', 'Bottom'].flatMap((row) =>
  ['Left', 'Right'].map((side) => ({
    [row.toLowerCase()]: 0,
    [side.toLowerCase()]: 0,
    [`border${row}Width`]: EDGE,
    [`border${side}Width`]: EDGE,
    [`border${row}${side}Radius`]: radius.xl,
  })),
);

const Viewfinder = ({ running, torch, asking, onReading, onFailure }) => {
  const { t } = useTranslation('scanner');
  const styles = useStyles();
  const handleBarcode = (barcode) => {
    const reading = toReading(barcode);
    if (reading) onReading(reading);
  };
  return (
    <View style={styles.stage}>
      {running && (
        <CameraView
          testID="camera"
          facing="back"
          enableTorch={torch}
          barcodeScannerSettings={SETTINGS}
          onBarcodeScanned={handleBarcode}
          onMountError={onFailure}
          style={StyleSheet.absoluteFill}
        />
      )}
      <View style={styles.overlay}>
        <View style={styles.frame}>
          {corners.map((corner, index) => (
            <View key={index} style={[styles.corner, corner]} />
          ))}
        </View>
        <View style={styles.hint}>
          <Text variant="strong" color="onHero" center aria-live="polite">
            {t(asking ? 'asking' : 'aim')}
          </Text>
        </View>
      </View>
    </View>
  );
};

export default Viewfinder;
