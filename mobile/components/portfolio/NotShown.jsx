import { useTranslation } from 'react-i18next';

import { Button, Callout } from '../ui';

const CODES_NAMED = 20;

/** What a search asked for and the list lacks: codes that match nothing, and SKUs filtered out. */
const NotShown = ({ unmatched, hidden, onClearFilter }) => {
  const { t } = useTranslation('portfolio');
  const named = hidden.slice(0, CODES_NAMED).map(({ code }) => code);
  const more = hidden.length > CODES_NAMED ? ` +${hidden.length - CODES_NAMED}` : '';
  return (
    <>
      {unmatched.length > 0 && (
        <Callout tone="warning" message={t('listed.unmatched', { codes: unmatched.join(', ') })} />
      )}
      {hidden.length > 0 && (
        <Callout message={t('listed.hidden', { codes: named.join(', ') + more })}>
          <Button
            variant="secondary"
            size="small"
            title={t('listed.showHidden')}
            onPress={onClearFilter}
          />
        </Callout>
      )}
    </>
  );
};

export default NotShown;
