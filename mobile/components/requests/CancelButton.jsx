import { useTranslation } from 'react-i18next';

import { useOnline } from '../../hooks/useOnline';
import { useCancelRequest, useMayAsk } from '../../hooks/useRequests';
import { messageOf } from '../../hooks/useServerData';
import { confirm } from '../../stores/confirm';
import { toast } from '../../stores/toast';
import { Button, Column, Text } from '../ui';

const CancelButton = ({ request: { id, supplierName } }) => {
  const { t } = useTranslation('requests');
  const online = useOnline();
  const cancel = useCancelRequest();
  if (!useMayAsk()) return null;

  async function handlePress() {
    const sure = await confirm({
      title: t('detail.cancelTitle'),
      message: t('detail.cancelMessage', { supplier: supplierName }),
      confirmLabel: t('detail.cancel'),
      cancelLabel: t('detail.keep'),
      destructive: true,
    });
    if (!sure) return;
    await cancel.mutateAsync(id).then(
      () => toast.success(t('detail.cancelled')),
      (error) => toast.error(messageOf(error)),
    );
  }

  return (
    <Column gap="sm">
      <Button
        variant="destructive"
        title={t('detail.cancel')}
        busy={cancel.isPending}
        disabled={!online}
        onPress={handlePress}
      />
      {!online && (
        <Text color="secondary" center>
          {t('detail.cancelOffline')}
        </Text>
      )}
    </Column>
  );
};

export default CancelButton;
