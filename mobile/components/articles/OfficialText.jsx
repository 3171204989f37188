import { useTranslation } from 'react-i18next';

import { space } from '../../styles';
import { Callout, Card, Text } from '../ui';

/** The server marks each level of a lettered point with a tab. */
const Paragraph = ({ line }) => (
  <Text variant="lead" selectable style={{ marginLeft: line.search(/[^\t]|$/) * space.md }}>
    {line.trim()}
  </Text>
);

const OfficialText = ({ article }) => {
  const { t, i18n } = useTranslation('articles');
  return (
    <>
      {article.language !== i18n.language && <Callout message={t('otherLanguage')} />}
      {article.ref.startsWith('Recital') && <Callout message={t('recitalNote')} />}
      <Text color="secondary">{t('credit')}</Text>
      <Card title={article.title}>
        {article.text.split('\n').map((line, index) => (
          <Paragraph key={index} line={line} />
        ))}
      </Card>
    </>
  );
};

export default OfficialText;
