import { Image } from 'expo-image';
import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { limitZoom, stepZoom } from '../../services/device/zoom';
import CannotShow from './CannotShow';
import Toolbar from './Toolbar';

const styles = StyleSheet.create({ frame: { flex: 1, overflow: 'hidden' } });

const ImageReader = ({ uri, title }) => {
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const [zoom, setZoom] = useState(1);
  const [stretch, setStretch] = useState(1);
  const [failed, setFailed] = useState(false);
  const down = useRef(null);
  const across = useRef(null);
  if (failed) return <CannotShow />;

  // The picture is stretched under the fingers, and decoded at its new size once they lift.
  const pinch = Gesture.Pinch()
    .withTestId('pinch')
    .runOnJS(true)
    .onUpdate(({ scale }) => setStretch(limitZoom(zoom * scale) / zoom))
    .onEnd(({ scale }) => setZoom(limitZoom(zoom * scale)))
    .onFinalize(() => setStretch(1));

  const centre = () => {
    const margin = (zoom - 1) / 2;
    down.current.scrollTo({ y: frame.height * margin, animated: false });
    across.current.scrollTo({ x: frame.width * margin, animated: false });
  };
  return (
    <>
      <GestureDetector gesture={pinch} touchAction="pan-x pan-y">
        <View
          collapsable={false}
          style={styles.frame}
          onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
        >
          <ScrollView
            ref={down}
            style={{ transform: [{ scale: stretch }] }}
            tabIndex={0}
            onContentSizeChange={centre}
          >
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
      </GestureDetector>
      <Toolbar onZoom={(direction) => setZoom(stepZoom(zoom, direction))} />
    </>
  );
};

export default ImageReader;
