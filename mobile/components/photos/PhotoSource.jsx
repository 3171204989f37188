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
  const [taking, setTaking] = useState(false);
  const [problem, setProblem] = useState(null);

  async function receive(arriving, failure) {
    setProblem(null);
    const photo = await arriving.catch(() => setProblem(failure));
    setTaking(false);
    if (photo) onPhoto(photo);
  }

  function handleShutter(view) {
    setTaking(true);
    receive(takePhoto(view), 'notTaken');
  }

  const footer = (
    <>
      {problem ? <Callout tone="danger" message={t(problem)} /> : null}
      <Button
        variant="secondary"
        icon="image-multiple-outline"
        title={t('library')}
        onPress={() => receive(pickPhoto(), 'unreadable')}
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
          busy={taking}
          onShutter={handleShutter}
          onFailure={camera.fail}
        />
      )}
    </Screen>
  );
};

export default PhotoSource;
