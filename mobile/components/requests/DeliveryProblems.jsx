import { useTranslation } from 'react-i18next';

import { Callout } from '../ui';

const PROBLEMS = {
  failed: { tone: 'danger', key: 'failedTitle' },
  not_configured: { tone: 'warning', key: 'notConfiguredTitle' },
  queued: { tone: 'warning', key: 'retryingTitle' },
};

/** Why the request may not have reached the right person, and what to do about it. */
const DeliveryProblems = ({
  request: { delivery, deliveryError, answerUrl, authorName, timeline },
}) => {
  const { t } = useTranslation('requests');
  const advice = t(answerUrl ? 'delivery.shareInstead' : 'delivery.authorShares', {
    author: authorName,
  });
  const problem = (delivery !== 'queued' || deliveryError) && PROBLEMS[delivery];
  const referral = timeline.findLast(({ kind }) => kind === 'referred');
  return (
    <>
      {problem ? (
        <Callout
          tone={problem.tone}
          title={t(`delivery.${problem.key}`)}
          message={[deliveryError, advice].filter(Boolean).join('\n')}
        />
      ) : null}
      {referral && (
        <Callout
          tone="warning"
          title={t('delivery.referredTitle')}
          message={`${t('delivery.referredMessage', referral.contact)}\n${advice}`}
        />
      )}
    </>
  );
};

export default DeliveryProblems;
