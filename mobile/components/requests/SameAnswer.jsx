import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useStoredRequests } from '../../hooks/useRequests';
import { requestsIn } from '../../services/offline/requests';
import { Button, Chip, Column, Menu, MenuRow, Text } from '../ui';
import { partLabel, requestRoute } from './RequestCard';

const STEP = 10;

const isFlagged = ({ answer }) => answer.flags.length > 0;

/** The other parts that the same answer is about, the flagged ones first. */
const SameAnswer = ({ request: { id, answer } }) => {
  const { t } = useTranslation('requests');
  const copies = useStoredRequests((state) => state.copies);
  const [shown, setShown] = useState(STEP);
  const others = useMemo(
    () =>
      requestsIn(copies)
        .filter((other) => other.answer?.id === answer.id && other.id !== id)
        .sort((a, b) => isFlagged(b) - isFlagged(a)),
    [copies, answer.id, id],
  );
  if (others.length === 0) return null;

  return (
    <Column>
      <Text variant="subheading">{t('answer.otherParts')}</Text>
      <Menu>
        {others.slice(0, shown).map((other) => (
          <MenuRow
            key={other.id}
            title={partLabel(other)}
            titleVariant="strong"
            right={isFlagged(other) ? <Chip tone="danger" label={t('marks.flag')} /> : undefined}
            onPress={() => router.replace(requestRoute(other.id))}
          />
        ))}
        {shown < others.length && (
          <Button
            variant="quiet"
            title={t('answer.moreParts', { total: others.length - shown })}
            onPress={() => setShown(shown * STEP)}
          />
        )}
      </Menu>
    </Column>
  );
};

export default SameAnswer;
