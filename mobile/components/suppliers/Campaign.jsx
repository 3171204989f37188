import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useMayAsk } from '../../hooks/useRequests';
import { useSendCampaign, useSuppliers } from '../../hooks/useSuppliers';
import { Hero, Notice, QueryView, Screen } from '../common';
import CampaignForm from './CampaignForm';
import CampaignOutcome from './CampaignOutcome';

/** Asks all who owe something, or with `onlyId` one of them, after showing who gets what. */
const Campaign = ({ onlyId }) => {
  const { t } = useTranslation('suppliers');
  const mayAsk = useMayAsk();
  const query = useSuppliers({ refetchOnMount: 'always' });
  const sending = useSendCampaign();
  const header = <Hero back title={t('askTitle')} />;
  const owing = useMemo(
    () =>
      query.data?.filter(({ id, askableCount }) => askableCount > 0 && (!onlyId || id === onlyId)),
    [query.data, onlyId],
  );

  // After a lost reply nobody may be left to ask, and the form must stay to find out what was sent.
  if (mayAsk && !sending.data && (owing?.length > 0 || !sending.isIdle))
    return <CampaignForm header={header} owing={owing} sending={sending} />;

  const notice = (key, icon) => (
    <Notice icon={icon} title={t(`${key}.title`)} message={t(`${key}.message`)} />
  );
  const nothingToDo = mayAsk ? (
    <QueryView query={query}>{() => notice('nobody', 'check-circle-outline')}</QueryView>
  ) : (
    notice('requests:form.viewer', 'eye-outline')
  );
  return (
    <Screen header={header}>
      {sending.data ? <CampaignOutcome {...sending.data} /> : nothingToDo}
    </Screen>
  );
};

export default Campaign;
