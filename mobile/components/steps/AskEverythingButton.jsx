import { REQUEST_LIMITS } from '@packaging-tracker/rules/requests/limits';
import { useTranslation } from 'react-i18next';

import { useAskForEverything } from '../../hooks/useAskFromPlan';
import { useMayAsk } from '../../hooks/useRequests';
import AskNowButton from './AskNowButton';

/** Asks a supplier, in one mail, about every part that nobody has asked about. */
const AskEverythingButton = ({ supplier: { id, name, unaskedCount }, ...props }) => {
  const { t } = useTranslation('steps');
  const ask = useAskForEverything();
  if (!useMayAsk()) return null;
  return (
    <AskNowButton
      question={{
        title: t('askAll.title', { supplier: name }),
        message: t('askAll.message', {
          count: Math.min(unaskedCount, REQUEST_LIMITS.partsPerMail),
        }),
      }}
      send={() => ask(id)}
      {...props}
    />
  );
};

export default AskEverythingButton;
