import { useTranslation } from 'react-i18next';

import { useOnline } from '../../hooks/useOnline';
import { useCancelRequest, useMayAsk } from '../../hooks/useRequests';
import { messageOf } from '../../hooks/useServerData';
import { confirm } from '../../stores/confirm';
import { toast } from '../../stores/toast';
import { Button, Column, Text } from '../ui';

const CancelButton = ({ request: { id, supplierName, othersOpenInMail } }) => {
  const { t } = useTranslation('requests');
  const online = useOnline();
  const cancel = useCancelRequest();
  if (!useMayAsk()) return null;

  const total = othersOpenInMail + 1;

  async function handlePress(wholeMail) {
    const sure = await confirm({
      title: t(wholeMail ? 'detail.cancelAllTitle' : 'detail.cancelTitle', { total }),
      message: t('detail.cancelMessage', { supplier: supplierName }),
      confirmLabel: t(wholeMail ? 'detail.cancelAll' : 'detail.cancel', { total }),
      cancelLabel: t('detail.keep'),
      destructive: true,
    });
    if (!sure) return;
    await cancel.mutateAsync({ id, wholeMail }).then(
      () => toast.success(t('detail.cancelled')),
      (error) => toast.error(messageOf(error)),
    );
  }

  return (
    <Column gap="sm">
      <Button
        variant="destructive"
        title={t('detail.cancel')}
        busy={cancel.isPending && !cancel.variables.wholeMail}
        disabled={!online}
        onPress={() => handlePress(false)}
      />
      {total > 1 && (
        <Button
          variant="quiet"
          title={t('detail.cancelAll', { total })}
          busy={cancel.isPending && cancel.variables.wholeMail}
          disabled={!online}
          onPress={() => handlePress(true)}
        />
      )}
      {!online && (
        <Text color="secondary" center>
          {t('detail.cancelOffline')}
        </Text>
      )}
    </Column>
  );
};

export default CancelButton;
