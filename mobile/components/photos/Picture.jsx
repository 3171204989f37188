import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { makeStyles } from '../../styles';
import { Icon } from '../ui';

const useStyles = makeStyles(({ colors, radius }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.md,
    backgroundColor: colors.border,
  },
  // As the server paints it behind a transparent picture.
  paper: { backgroundColor: 'white' },
  thumbnail: { width: 88, height: 88 },
  preview: { width: '100%', aspectRatio: 4 / 3, maxHeight: 400 },
}));

/** A `thumbnail` or `preview`. The icon behind it stands in for a photo that can't be shown yet. */
const Picture = ({ uri, label, form = 'thumbnail' }) => {
  const styles = useStyles();
  return (
    <View style={[styles.frame, styles[form]]}>
      <Icon name="image-outline" size={32} color="secondary" />
      {uri ? (
        <Image
          source={{ uri }}
          accessibilityLabel={label}
          contentFit={form === 'preview' ? 'contain' : 'cover'}
          cachePolicy="none"
          style={[StyleSheet.absoluteFill, form === 'thumbnail' && styles.paper]}
        />
      ) : null}
    </View>
  );
};

export default Picture;
