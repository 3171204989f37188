import { useTranslation } from 'react-i18next';

import { Callout, Card, Text } from '../ui';

const Summary = ({ summary }) => {
  const { t, i18n } = useTranslation('articles');
  return (
    <>
      <Text variant="heading">{summary.title}</Text>
      <Callout tone="warning" title={t('summaryTitle')} message={t('summaryNote')} />
      {summary.language !== i18n.language && <Callout message={t('otherLanguage')} />}
      {summary.passages.map(({ heading, text }) => (
        <Card key={heading} title={heading}>
          <Text variant="lead" selectable>
            {text}
          </Text>
        </Card>
      ))}
    </>
  );
};

export default Summary;
