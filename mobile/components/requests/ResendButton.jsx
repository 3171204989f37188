import { useTranslation } from 'react-i18next';

import { useOnline } from '../../hooks/useOnline';
import { useMayAsk, useResendRequest } from '../../hooks/useRequests';
import { messageOf } from '../../hooks/useServerData';
import { confirm } from '../../stores/confirm';
import { toast } from '../../stores/toast';
import { Button } from '../ui';

const ResendButton = ({ request: { id, contactEmail, delivery } }) => {
  const { t } = useTranslation('requests');
  const online = useOnline();
  const resend = useResendRequest();
  if (!useMayAsk() || delivery === 'not_configured') return null;

  async function handlePress() {
    const sure = await confirm({
      title: t('resend.title'),
      message: t('resend.message', { email: contactEmail }),
      confirmLabel: t('resend.action'),
    });
    if (!sure) return;
    await resend.mutateAsync(id).then(
      () => toast.success(t('resend.done')),
      (error) => toast.error(messageOf(error)),
    );
  }

  return (
    <Button
      variant="secondary"
      icon="email-sync-outline"
      title={t('resend.action')}
      busy={resend.isPending}
      disabled={!online}
      onPress={handlePress}
    />
  );
};

export default ResendButton;
