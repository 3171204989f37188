import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useOnline } from '../../hooks/useOnline';
import { messageOf } from '../../hooks/useServerData';
import { confirm } from '../../stores/confirm';
import { toast } from '../../stores/toast';
import { routeFor } from '../../utils/targets';
import { Button } from '../ui';

/** Asks a supplier with no form: puts `question` to the user, then calls `send`, which gives requests. */
const AskNowButton = ({ question, send, ...props }) => {
  const { t } = useTranslation('steps');
  const online = useOnline();
  const [busy, setBusy] = useState(false);

  function report(requests) {
    const [{ id, supplierName: supplier, delivery }] = requests;
    // With no mail, the next thing to do is to share the link, which any of the requests shows.
    if (delivery === 'not_configured')
      router.push(routeFor({ targetType: 'request', targetId: id }));
    else toast.success(t('asked', { supplier, count: requests.length }));
  }

  async function handlePress() {
    if (!online) return toast.info(t('askOffline'));
    if (!(await confirm({ confirmLabel: t('send'), ...question }))) return;
    setBusy(true);
    await send().then(report, (error) => toast.error(messageOf(error)));
    setBusy(false);
  }

  return (
    <Button
      icon="email-fast-outline"
      accessibilityHint={question.title}
      busy={busy}
      onPress={handlePress}
      {...props}
    />
  );
};

export default AskNowButton;
