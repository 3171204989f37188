import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { requestRoute } from '../requests/RequestCard';
import { Button, Callout } from '../ui';
import { useEvidenceWording } from './useEvidenceWording';

/** A SKU's results beyond a limit, each with its `part`. A list's row knows only the first. */
export function breachesOf({ components, breach }) {
  if (!components) return breach ? [breach] : [];
  const parts = new Map(components.map((component) => [component.partKey, component]));
  return [...parts.values()].flatMap(({ name, breaches }) =>
    breaches.map((each) => ({ ...each, part: name })),
  );
}

/** One alarm for each result that is beyond a limit, naming all of its values that are. */
const Breaches = ({ sku }) => {
  const { t } = useTranslation('evidence');
  const wording = useEvidenceWording();
  const byResult = new Map();
  for (const breach of breachesOf(sku))
    byResult.set(breach.resultId, [...(byResult.get(breach.resultId) ?? []), breach]);

  return [...byResult.values()].map((breaches) => {
    const [{ resultId, part, requestId }] = breaches;
    return (
      <Callout
        key={resultId}
        tone="danger"
        icon="alert-octagon"
        title={t('breachIn', { part })}
        message={[...breaches.map(wording.breach), t('breachEnds')].join('\n')}
      >
        {requestId && (
          <Button
            variant="secondary"
            size="small"
            title={t('openAnswer')}
            onPress={() => router.push(requestRoute(requestId))}
          />
        )}
      </Callout>
    );
  });
};

export default Breaches;
