import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useLocalFile } from '../../hooks/useFiles';
import { useOnline } from '../../hooks/useOnline';
import { messageOf } from '../../hooks/useServerData';
import { Notice } from '../common';
import { Button } from '../ui';
import CannotShow from './CannotShow';
import Centered from './Centered';
import DownloadMeter from './DownloadMeter';
import ImageReader from './ImageReader';
import PassportReader from './PassportReader';
import PdfReader from './PdfReader';

const READERS = new Map([
  ['application/pdf', PdfReader],
  ['application/json', PassportReader],
  ['image/jpeg', ImageReader],
  ['image/png', ImageReader],
]);

const DownloadFailure = ({ error, onRetry }) => {
  const { t } = useTranslation('viewer');
  const online = useOnline();
  const notice = online
    ? {
        icon: 'alert-circle-outline',
        tone: 'danger',
        title: t(error.code === 'file_lost' ? 'lost' : 'failed'),
        message: messageOf(error),
      }
    : {
        icon: 'cloud-off-outline',
        tone: 'neutral',
        title: t('notOnDevice.title'),
        message: t('notOnDevice.message'),
      };
  return (
    <Notice {...notice}>
      {error.code === 'disk-full' && (
        <Button title={t('manageStorage')} onPress={() => router.push('/storage')} />
      )}
      <Button variant="secondary" title={t('common:retry')} onPress={onRetry} />
    </Notice>
  );
};

const FileContent = ({ file, title }) => {
  const { t } = useTranslation('viewer');
  const { path, uri, received, error, retry } = useLocalFile(file);
  if (uri) {
    const Reader = READERS.get(file.mime) ?? CannotShow;
    return <Reader file={file} path={path} uri={uri} title={title} />;
  }
  return (
    <Centered>
      {error && <DownloadFailure error={error} onRetry={retry} />}
      {!error && received > 0 && (
        <Notice icon="cloud-download-outline" title={t('downloading')}>
          <DownloadMeter label={t('downloading')} received={received} total={file.bytes} />
        </Notice>
      )}
      {!error && received === 0 && <DownloadMeter label={t('common:loading')} />}
    </Centered>
  );
};

export default FileContent;
