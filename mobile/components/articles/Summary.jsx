import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Callout, Card, Text } from '../ui';

export const Passage = ({ passage: { heading, text }, ...props }) => (
  <Card title={heading} {...props}>
    <Text variant="lead" selectable>
      {text}
    </Text>
  </Card>
);

/** `cited` are the props that bring the passage at `citedPassage` into view. */
const Summary = ({ summary, citedPassage, cited }) => {
  const { t, i18n } = useTranslation('articles');
  return (
    <>
      <Text variant="heading">{summary.title}</Text>
      <Callout tone="warning" title={t('summaryTitle')} message={t('summaryNote')} />
      {summary.language !== i18n.language && <Callout message={t('otherLanguage')} />}
      {summary.passages.map((passage, position) => (
        <View key={passage.heading} {...(position === citedPassage && cited)}>
          <Passage passage={passage} selected={position === citedPassage} />
        </View>
      ))}
    </>
  );
};

export default Summary;
