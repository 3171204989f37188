import { Image } from 'expo-image';
import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { stepZoom } from '../../services/device/zoom';
import CannotShow from './CannotShow';
import Toolbar from './Toolbar';

const styles = StyleSheet.create({ frame: { flex: 1 } });

const ImageReader = ({ file, uri, title }) => {
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const [zoom, setZoom] = useState(1);
  const [failed, setFailed] = useState(false);
  const down = useRef(null);
  const across = useRef(null);
  if (failed) return <CannotShow file={file} />;

  const centre = () => {
    const margin = (zoom - 1) / 2;
    down.current.scrollTo({ y: frame.height * margin, animated: false });
    across.current.scrollTo({ x: frame.width * margin, animated: false });
  };
  return (
    <>
      <View style={styles.frame} onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}>
        <ScrollView ref={down} tabIndex={0} onContentSizeChange={centre}>
          <ScrollView ref={across} tabIndex={0} horizontal>
            <Image
              source={{ uri }}
              accessibilityLabel={title}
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
