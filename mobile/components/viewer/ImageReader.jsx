import { Image } from 'expo-image';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { stepZoom } from '../../services/device/zoom';
import CannotShow from './CannotShow';
import Toolbar from './Toolbar';

const styles = StyleSheet.create({ frame: { flex: 1 } });

const ImageReader = ({ file, uri, title }) => {
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const [zoom, setZoom] = useState(1);
  const [failed, setFailed] = useState(false);
  if (failed) return <CannotShow file={file} />;
  return (
    <>
      <View style={styles.frame} onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}>
        <ScrollView>
          <ScrollView horizontal>
            <Image
              source={{ uri }}
              alt={title}
              contentFit="contain"
              cachePolicy="none"
              style={{ width: frame.width * zoom, height: frame.height * zoom }}
              onError={() => setFailed(true)}
            />
          </ScrollView>
        </ScrollView>
      </View>
      <Toolbar onZoom={(direction) => setZoom(stepZoom(zoom, direction))} />
    </>
  );
};

export default ImageReader;
