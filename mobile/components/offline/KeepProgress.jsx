import { useTranslation } from 'react-i18next';

import { useCacheState, useKeepOffline } from '../../hooks/useOffline';
import { useOnline } from '../../hooks/useOnline';
import { Button, Callout, Card, Meter, Text } from '../ui';
import { useProgressText } from './useProgressText';

/** How far the downloads are. Once all is there it says so, or shows nothing if `quiet`. */
const KeepProgress = ({ quiet }) => {
  const { t } = useTranslation('offline');
  const online = useOnline();
  const { retry } = useKeepOffline();
  const { done, total, running } = useCacheState((state) => state.progress) ?? {};
  const reason = useProgressText();
  if (!total) return null;
  if (done === total) {
    return quiet ? null : <Callout tone="success" message={t('progress.done', { count: total })} />;
  }

  const count = t('progress.count', { done, count: total });
  return (
    <Card>
      <Text variant="strong">{count}</Text>
      <Meter label={count} value={done / total} />
      <Text color={online && !running ? 'danger' : 'secondary'}>{reason}</Text>
      {online && !running && (
        <Button variant="secondary" size="small" title={t('common:retry')} onPress={retry} />
      )}
    </Card>
  );
};

export default KeepProgress;
