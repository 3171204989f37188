import { useEffect, useImperativeHandle, useRef } from 'react';

// expo-camera names no size, for which browsers give 640 × 480. They come as near to this as they can.
const LARGEST = { facingMode: 'environment', width: { ideal: 8192 }, height: { ideal: 6144 } };
const FILL = { position: 'absolute', inset: 0, width: '100%', height: '100%', objectFit: 'cover' };

/** As much of expo-camera's `CameraView` as taking a photo needs. */
const StillCamera = ({ ref, onCameraReady, onMountError }) => {
  const video = useRef(null);
  const fail = useRef(onMountError);

  useEffect(() => {
    const element = video.current;
    const opening = navigator.mediaDevices.getUserMedia({ video: LARGEST });
    opening.then(
      (stream) => (element.srcObject = stream),
      () => fail.current(),
    );
    const stop = (stream) => stream.getTracks().forEach((track) => track.stop());
    return () => void opening.then(stop, () => {});
  }, []);

  useImperativeHandle(ref, () => ({
    async takePictureAsync() {
      const { videoWidth, videoHeight } = video.current;
      const canvas = new OffscreenCanvas(videoWidth, videoHeight);
      canvas.getContext('2d').drawImage(video.current, 0, 0);
      const frame = await canvas.convertToBlob({ type: 'image/jpeg', quality: 1 });
      return { uri: URL.createObjectURL(frame) };
    },
  }));

  return (
    <video
      ref={video}
      autoPlay
      playsInline
      muted
      aria-hidden
      style={FILL}
      onLoadedData={onCameraReady}
    />
  );
};

export default StillCamera;
