import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCameraAccess } from '../../hooks/useCameraAccess';
import { useScanner } from '../../hooks/useScanner';
import { Hero, Screen } from '../common';
import { Button, IconButton } from '../ui';
import CameraProblem from './CameraProblem';
import ManualEntry from './ManualEntry';
import ScanResult from './ScanResult';
import Viewfinder from './Viewfinder';

const Scanner = ({ startTyping = false }) => {
  const { t } = useTranslation('scanner');
  const camera = useCameraAccess();
  const { result, syncedAt, onReading, onTyped, reset } = useScanner();
  const focused = useIsFocused();
  const [typing, setTyping] = useState(startTyping);
  const [torch, setTorch] = useState(false);

  const { blocked } = camera;
  const manual = typing || blocked;
  const asking = result?.status === 'asking';
  const aiming = !manual && (!result || asking);

  const torchButton = aiming && camera.status === 'ready' && (
    <IconButton
      variant="hero"
      icon={torch ? 'flashlight-off' : 'flashlight'}
      label={t(torch ? 'torchOff' : 'torchOn')}
      onPress={() => setTorch(!torch)}
    />
  );
  const switchMode = !blocked && (
    <Button
      variant="secondary"
      icon={typing ? 'barcode-scan' : 'keyboard-outline'}
      title={t(typing ? 'useCamera' : 'typeCode')}
      onPress={() => {
        reset();
        setTyping(!typing);
      }}
    />
  );

  return (
    <Screen
      scroll={!aiming}
      header={<Hero back title={t('title')} right={torchButton} />}
      footer={switchMode}
    >
      {aiming && (
        <Viewfinder
          // Only one camera can run, and one left mounted behind another screen never restarts.
          running={focused && camera.status === 'ready'}
          torch={torch}
          asking={asking}
          onReading={onReading}
          onFailure={camera.fail}
        />
      )}
      {blocked && !result && (
        <CameraProblem camera={camera} message={t(`${camera.status}.message`)} />
      )}
      {manual && <ManualEntry autoFocus={typing} busy={asking} onSubmit={onTyped} />}
      {result && !asking && (
        <ScanResult
          result={result}
          syncedAt={syncedAt}
          typed={manual}
          onRetry={manual && result.read ? () => onTyped(result.read.text) : reset}
        />
      )}
    </Screen>
  );
};

export default Scanner;
