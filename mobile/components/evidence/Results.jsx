import { isInForce } from '@packaging-tracker/rules/evidence/results';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFieldNames } from '../../hooks/useFieldNames';
import { useFormat } from '../../hooks/useFormat';
import { makeStyles } from '../../styles';
import { requestRoute } from '../requests/RequestCard';
import { Button, Chip, Row, Tappable, Text } from '../ui';
import LapseChip from './LapseChip';
import { useEvidenceWording } from './useEvidenceWording';

const LOOKS = {
  current: { tone: 'success', icon: 'check' },
  overridden: { tone: 'warning', icon: 'account-alert-outline' },
  waiver: { tone: 'violet', icon: 'minus-circle-outline' },
  expired: { tone: 'danger', icon: 'calendar-remove-outline' },
  beyond_limit: { tone: 'danger', icon: 'alert-octagon' },
  unproven: { tone: 'warning', icon: 'help-circle-outline' },
  unconfirmed: { tone: 'warning', icon: 'help-circle-outline' },
  pending: { tone: 'info', icon: 'eye-outline' },
  set_aside: { tone: 'neutral', icon: 'history' },
};
const EXPLAINED = ['unproven', 'unconfirmed'];

const useStyles = makeStyles(({ colors, space }) => ({
  result: { gap: space.xs, paddingTop: space.sm, borderTopWidth: 1, borderTopColor: colors.border },
  title: { flexShrink: 1 },
  fold: { alignSelf: 'flex-start' },
}));

const Result = ({ result, today }) => {
  const { t } = useTranslation('evidence');
  const styles = useStyles();
  const format = useFormat();
  const fieldNames = useFieldNames();
  const wording = useEvidenceWording();
  const { field, value, standing, resolution, requestId, arrivedAt, validUntil } = result;
  const look = standing === 'current' && resolution ? 'overridden' : standing;
  const origin = [
    format.day(arrivedAt),
    ...(requestId ? wording.origin(result) : [t('ownResult')]),
    validUntil && wording.lastDay(validUntil, today),
  ];
  const remarks = [
    EXPLAINED.includes(standing) && t(`explained.${standing}`),
    ...(resolution ? wording.resolution(resolution) : []),
  ].filter(Boolean);
  const Surface = requestId ? Tappable : View;

  return (
    <Surface
      testID="result"
      style={styles.result}
      {...(requestId && { onPress: () => router.push(requestRoute(requestId)) })}
    >
      <Row wrap spread>
        <Text variant="strong" style={styles.title}>
          {fieldNames.title(field)}
        </Text>
        <Row gap="xs" wrap style={styles.title}>
          {isInForce(result) && <LapseChip lastDay={validUntil} today={today} />}
          <Chip {...LOOKS[look]} label={t(`standings.${look}`)} />
        </Row>
      </Row>
      <Text color={standing === 'beyond_limit' ? 'danger' : undefined}>
        {wording.value(value).join('\n')}
      </Text>
      {remarks.length > 0 && <Text color="warning">{remarks.join('\n')}</Text>}
      <Text variant="caption" color="secondary">
        {origin.filter(Boolean).join(' · ')}
      </Text>
    </Surface>
  );
};

/** What no longer counts is worth seeing only while nothing has taken its place. */
const isPast = (result, results) =>
  result.standing === 'set_aside' ||
  (['expired', 'unproven', 'unconfirmed'].includes(result.standing) &&
    results.some((other) => other.field === result.field && isInForce(other)));

/** A part's results and waivers, newest first, with the earlier ones folded away. */
const Results = ({ results, today }) => {
  const { t } = useTranslation('evidence');
  const styles = useStyles();
  const [unfolded, setUnfolded] = useState(false);
  const sorted = [...results].sort((a, b) => b.arrivedAt.localeCompare(a.arrivedAt));
  const past = sorted.filter((result) => isPast(result, results));
  const row = (result) => <Result key={result.id} result={result} today={today} />;
  return (
    <>
      {sorted.filter((result) => !past.includes(result)).map(row)}
      {past.length > 0 && (
        <Button
          variant="quiet"
          size="small"
          icon={unfolded ? 'chevron-up' : 'chevron-down'}
          title={t('earlier', { total: past.length })}
          aria-expanded={unfolded}
          style={styles.fold}
          onPress={() => setUnfolded(!unfolded)}
        />
      )}
      {unfolded && past.map(row)}
    </>
  );
};

export default Results;
