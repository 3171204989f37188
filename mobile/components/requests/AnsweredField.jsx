import { useTranslation } from 'react-i18next';

import { useFieldNames } from '../../hooks/useFieldNames';
import { useFormat } from '../../hooks/useFormat';
import { useLargeText } from '../../hooks/useLayout';
import { makeStyles } from '../../styles';
import { Callout, Chip, Column, DetailRow, Row, Text } from '../ui';

const STATUS_TONES = {
  incomplete: 'warning',
  not_applicable: 'violet',
  not_available: 'warning',
  unanswered: 'warning',
  statement: 'info',
  covered: 'success',
};

const useStyles = makeStyles(({ colors, space }) => ({
  field: { paddingTop: space.md, borderTopWidth: 1, borderTopColor: colors.border },
  title: { flexShrink: 1 },
  note: { textAlign: 'right' },
}));

const Measure = ({ measure: { id, value, unit, belowLimit, orEqual }, flag }) => {
  const { t } = useTranslation('requests');
  const styles = useStyles();
  const format = useFormat();
  const stacked = useLargeText();
  const fieldNames = useFieldNames();
  const note =
    id === 'total_fluorine' ? 'fluorineNote' : belowLimit && !orEqual && 'belowLimitNote';
  const bound = orEqual ? 'atMost' : 'belowLimit';
  return (
    <Column gap="xs">
      <DetailRow
        label={fieldNames.measureUnderField(id)}
        value={t(belowLimit ? `answer.${bound}` : 'answer.amount', {
          value: format.exact(value),
          unit,
        })}
      />
      {note && (
        <Text variant="caption" color="secondary" style={!stacked && styles.note}>
          {t(`answer.${note}`)}
        </Text>
      )}
      {flag && <Callout tone="danger" message={t(`answer.${flag.kind}`, flag)} />}
    </Column>
  );
};

/** What the supplier said about one field. */
const AnsweredField = ({ field, entry, flags, accepted }) => {
  const { t } = useTranslation('requests');
  const styles = useStyles();
  const fieldNames = useFieldNames();
  const { status, measures = [], text, reason } = entry;
  const isWaiver = accepted && status === 'not_applicable';
  const exemption = flags.find((flag) => flag.field === field && !flag.measure);
  return (
    <Column gap="sm" style={styles.field}>
      <Row spread wrap>
        <Text variant="label" style={styles.title}>
          {fieldNames.title(field)}
        </Text>
        {status in STATUS_TONES && (
          <Chip
            tone={STATUS_TONES[status]}
            label={t(isWaiver ? 'evidence:standings.waiver' : `answer.${status}`)}
          />
        )}
      </Row>
      {measures.map((measure) => (
        <Measure
          key={measure.id}
          measure={measure}
          flag={flags.find((flag) => flag.measure === measure.id)}
        />
      ))}
      {text && <Text selectable>{text}</Text>}
      {reason && <Text selectable>{isWaiver ? t('evidence:waiver', { reason }) : reason}</Text>}
      {exemption && <Callout tone="danger" message={t(`answer.${exemption.kind}`, exemption)} />}
      {status === 'incomplete' && <Text color="warning">{t('answer.incompleteNote')}</Text>}
    </Column>
  );
};

export default AnsweredField;
