import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCameraAccess } from '../../hooks/useCameraAccess';
import { pickPhoto, takePhoto } from '../../hooks/usePhotos';
import { Screen } from '../common';
import CameraProblem from '../scanner/CameraProblem';
import { Button, Callout } from '../ui';
import PhotoCamera from './PhotoCamera';

/** The camera, with the library as the other way to a photo. */
const PhotoSource = ({ header, onPhoto }) => {
  const { t } = useTranslation('photos');
  const camera = useCameraAccess();
  // Where the photo that is being prepared comes from.
  const [source, setSource] = useState(null);
  const [problem, setProblem] = useState(null);

  async function receive(arriving, failure) {
    setProblem(null);
    const photo = await arriving.catch(() => setProblem(failure));
    setSource(null);
    if (photo) onPhoto(photo);
  }

  function handleShutter(view) {
    setSource('camera');
    receive(takePhoto(view), 'notTaken');
  }

  const footer = (
    <>
      {problem ? <Callout tone="danger" message={t(problem)} /> : null}
      <Button
        variant="secondary"
        icon="image-multiple-outline"
        title={t(source === 'library' ? 'preparing' : 'library')}
        busy={source === 'library'}
        disabled={source === 'camera'}
        onPress={() =>
          receive(
            pickPhoto(() => setSource('library')),
            'unreadable',
          )
        }
      />
    </>
  );
  return (
    <Screen header={header} footer={footer} scroll={camera.blocked}>
      {camera.blocked ? (
        <CameraProblem camera={camera} message={t(`noCamera.${camera.status}`)} />
      ) : (
        <PhotoCamera
          running={camera.status === 'ready'}
          busy={source !== null}
          onShutter={handleShutter}
          onFailure={camera.fail}
        />
      )}
    </Screen>
  );
};

export default PhotoSource;
