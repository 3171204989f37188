import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import { Notice } from '../common';
import { goBack } from '../navigation';
import { Button, Callout } from '../ui';

const SKIPS = { no_address: 'noAddress', nothing_owed: 'done.nothingOwed' };

const CampaignOutcome = ({ supplierCount, requestCount, remaining, skipped, noMail }) => {
  const { t } = useTranslation('suppliers');
  const format = useFormat();
  const skips = Object.entries(SKIPS).map(([reason, key]) => {
    const names = skipped.filter((each) => each.reason === reason).map(({ name }) => name);
    return names.length > 0 && t(key, { names: format.list(names) });
  });
  const warnings = [
    noMail && t('done.noMail'),
    ...skips,
    remaining > 0 && t('done.remaining', { total: remaining }),
  ];
  return (
    <>
      <Notice
        icon="email-check-outline"
        title={t('done.title', { count: supplierCount })}
        message={t('parts', { count: requestCount })}
      >
        <Button title={t('done.back')} onPress={() => goBack()} />
        <Button
          variant="secondary"
          title={t('done.requests')}
          onPress={() => router.replace({ pathname: '/requests', params: { show: 'open' } })}
        />
      </Notice>
      {warnings.filter(Boolean).map((message) => (
        <Callout key={message} tone="warning" message={message} />
      ))}
    </>
  );
};

export default CampaignOutcome;
