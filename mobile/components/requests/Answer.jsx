import { hasEnded } from '@packaging-tracker/rules/evidence/coverage';
import { fieldsLeftOpen, isStatementAlone } from '@packaging-tracker/rules/requests/answer';
import { useTranslation } from 'react-i18next';

import { useFieldNames } from '../../hooks/useFieldNames';
import { useFormat } from '../../hooks/useFormat';
import { useToday } from '../../hooks/useNextStep';
import { useEvidenceWording } from '../evidence/useEvidenceWording';
import { Callout, Card, Column, DetailRow, Text } from '../ui';
import AnsweredField from './AnsweredField';
import AnswerFiles from './AnswerFiles';

const PendingReview = ({ answer }) => {
  const { t } = useTranslation('requests');
  const { flags } = answer;
  const unflagged = isStatementAlone(answer) ? 'pendingStatement' : 'pendingMessage';
  const flagged = flags.some(({ article }) => article) ? 'pendingFlagged' : 'pendingWaiver';
  return (
    <Callout
      tone={flags.length > 0 ? 'warning' : 'info'}
      title={t('answer.pendingTitle')}
      message={t(`answer.${flags.length > 0 ? flagged : unflagged}`)}
    />
  );
};

const sentences = (lines) => lines.filter(Boolean).join('\n');

const Review = ({ fields, answer }) => {
  const { t } = useTranslation('requests');
  const format = useFormat();
  const fieldNames = useFieldNames();
  const wording = useEvidenceWording();
  const today = useToday();
  const { review, flags, entries } = answer;
  if (review.status === 'pending') return <PendingReview answer={answer} />;

  const title = t(`answer.${review.status}Title`, { date: format.day(review.at) });
  const reviewer = review.by && t('evidence:decidedBy', { who: review.by });
  if (review.status === 'rejected') {
    const failed = flags.some(({ kind }) => kind === 'beyond_limit') && t('answer.failureStays');
    return (
      <Callout tone="danger" title={title} message={sentences([review.reason, reviewer, failed])} />
    );
  }

  const left = fieldsLeftOpen(fields, answer);
  const waived = entries.filter(({ status }) => status === 'not_applicable');
  const remarks = [
    review.overridden && t('evidence:resolutions.override'),
    review.reason && t('evidence:reason', { reason: review.reason }),
    waived.length > 0 &&
      t('answer.waived', { fields: fieldNames.list(waived.map(({ field }) => field)) }),
    left.length > 0 && t('answer.acceptedPartly', { fields: fieldNames.list(left) }),
    hasEnded(answer, today) && wording.lastDay(answer.validUntil, today),
  ].filter(Boolean);
  return (
    <Callout
      tone={remarks.length > 0 ? 'warning' : 'success'}
      title={title}
      message={sentences([...remarks, reviewer])}
    />
  );
};

function statusWithoutEntry(answer, field) {
  if (answer.review.covers?.includes(field)) return 'covered';
  const awaitsReading = answer.review.status === 'pending' && isStatementAlone(answer);
  return awaitsReading && answer.coverable.includes(field) ? 'statement' : 'unanswered';
}

const Answer = ({ request: { id, fields, answer } }) => {
  const { t } = useTranslation('requests');
  const format = useFormat();
  const { respondent, entries, flags, comment, files, partCount, review, validUntil } = answer;
  const facts = [
    answer.corrects && t('answer.correction'),
    answer.enteredBy && t('answer.enteredBy', { who: answer.enteredBy }),
    partCount > 1 && t('answer.range', { total: partCount }),
  ].filter(Boolean);
  const who = [respondent.name, respondent.jobTitle, respondent.email].filter(Boolean).join(', ');
  return (
    <>
      <Review fields={fields} answer={answer} />
      <Card
        icon="email-check-outline"
        title={t('answer.title')}
        subtitle={t('answer.from', { who })}
      >
        {facts.length > 0 && <Text color="secondary">{sentences(facts)}</Text>}
        {validUntil && (
          <DetailRow label={t('portfolio:sku.validUntil')} value={format.day(validUntil)} />
        )}
        {fields.map((field) => (
          <AnsweredField
            key={field}
            field={field}
            entry={
              entries.find((entry) => entry.field === field) ?? {
                status: statusWithoutEntry(answer, field),
              }
            }
            flags={flags}
            accepted={review.status === 'accepted'}
          />
        ))}
        {comment && (
          <Column gap={null}>
            <Text color="secondary">{t('answer.comment')}</Text>
            <Text selectable>{comment}</Text>
          </Column>
        )}
      </Card>
      <AnswerFiles requestId={id} files={files} />
    </>
  );
};

export default Answer;
