import { unsuppliedFields } from '@packaging-tracker/rules/requests/answer';
import { useTranslation } from 'react-i18next';

import { useFieldNames } from '../../hooks/useFieldNames';
import { openFile } from '../../hooks/useFiles';
import { useFormat } from '../../hooks/useFormat';
import { Callout, Card, Column, Menu, MenuRow, Text } from '../ui';
import AnsweredField from './AnsweredField';

const Review = ({ fields, answer: { review, flags, entries } }) => {
  const { t } = useTranslation('requests');
  const format = useFormat();
  const fieldNames = useFieldNames();
  if (review.status === 'pending') {
    const message = t(flags.length > 0 ? 'answer.pendingFlagged' : 'answer.pendingMessage');
    return (
      <Callout
        tone={flags.length > 0 ? 'warning' : 'info'}
        title={t('answer.pendingTitle')}
        message={message}
      />
    );
  }
  const title = t(`answer.${review.status}Title`, { date: format.day(review.at) });
  if (review.status === 'rejected')
    return <Callout tone="danger" title={title} message={review.reason} />;

  const left = unsuppliedFields(fields, entries);
  const remarks = [
    review.overridden && t('answer.acceptedOverridden'),
    left.length > 0 && t('answer.acceptedPartly', { fields: fieldNames.list(left) }),
  ].filter(Boolean);
  return (
    <Callout
      tone={remarks.length > 0 ? 'warning' : 'success'}
      title={title}
      message={remarks.join(' ')}
    />
  );
};

const Answer = ({ request: { fields, answer } }) => {
  const { t } = useTranslation('requests');
  const format = useFormat();
  const { respondent, entries, flags, comment, files, partCount } = answer;
  const who = [respondent.name, respondent.jobTitle, respondent.email].filter(Boolean).join(', ');
  return (
    <>
      <Review fields={fields} answer={answer} />
      <Card
        icon="email-check-outline"
        title={t('answer.title')}
        subtitle={t('answer.from', { who })}
      >
        {partCount > 1 && <Text color="secondary">{t('answer.range', { total: partCount })}</Text>}
        {fields.map((field) => (
          <AnsweredField
            key={field}
            field={field}
            entry={entries.find((entry) => entry.field === field)}
            flags={flags}
          />
        ))}
        {comment && (
          <Column gap={null}>
            <Text color="secondary">{t('answer.comment')}</Text>
            <Text selectable>{comment}</Text>
          </Column>
        )}
      </Card>
      {files.length === 0 ? (
        <Callout tone="neutral" icon="paperclip-off" message={t('answer.noFiles')} />
      ) : (
        <Menu>
          {files.map((file) => (
            <MenuRow
              key={file.id}
              icon={
                file.mime === 'application/pdf' ? 'file-document-outline' : 'file-image-outline'
              }
              title={file.fileName}
              subtitle={`${t('answer.evidence')} · ${format.bytes(file.bytes)}`}
              onPress={() => openFile(file)}
            />
          ))}
        </Menu>
      )}
    </>
  );
};

export default Answer;
