import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import StillCamera from '../../services/device/StillCamera';
import { makeStyles, radius, useTheme } from '../../styles';
import { Icon, Tappable } from '../ui';

const SHUTTER_SIZE = 72;

const useStyles = makeStyles(({ colors, space }) => ({
  // It reaches under the hero's round corners.
  stage: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    marginTop: -radius.xxl,
    padding: space.xl,
    backgroundColor: colors.scrim,
  },
  shutter: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 4,
    borderColor: colors.onHero,
    backgroundColor: colors.brand,
  },
}));

/** `onShutter` is given the camera to take the picture with. */
const PhotoCamera = ({ running, busy, onShutter, onFailure }) => {
  const { t } = useTranslation('photos');
  const styles = useStyles();
  const { colors } = useTheme();
  const camera = useRef(null);
  const [ready, setReady] = useState(false);
  return (
    <View style={styles.stage}>
      {running && (
        <StillCamera
          ref={camera}
          facing="back"
          onCameraReady={() => setReady(true)}
          onMountError={onFailure}
          style={StyleSheet.absoluteFill}
        />
      )}
      <Tappable
        label={t('camera')}
        disabled={!ready || busy}
        style={styles.shutter}
        onPress={() => onShutter(camera.current)}
      >
        {busy ? (
          <ActivityIndicator aria-hidden color={colors.onBrand} />
        ) : (
          <Icon name="camera" size={28} color="onBrand" />
        )}
      </Tappable>
    </View>
  );
};

export default PhotoCamera;
