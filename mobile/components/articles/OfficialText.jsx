import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { makeStyles, space } from '../../styles';
import { Callout, Card, Text } from '../ui';
import { blocksOf } from './blocks';
import Table from './Table';

const useStyles = makeStyles(({ colors, radius }) => ({
  cited: { padding: space.sm, borderRadius: radius.sm, backgroundColor: colors.selected },
}));

/** `cited` are the props that bring the paragraph on `citedLine` into view. */
const OfficialText = ({ article, citedLine, cited }) => {
  const { t, i18n } = useTranslation('articles');
  const styles = useStyles();
  return (
    <>
      {article.language !== i18n.language && <Callout message={t('otherLanguage')} />}
      {article.ref.startsWith('Recital') && <Callout message={t('recitalNote')} />}
      <Text color="secondary">{t('credit')}</Text>
      <Card title={article.title}>
        {blocksOf(article.text).map(({ line, text, depth, rows }) =>
          rows ? (
            <Table key={line} rows={rows} label={t('table')} />
          ) : (
            <View key={line} {...(line === citedLine && { ...cited, style: styles.cited })}>
              <Text variant="lead" selectable style={{ marginLeft: depth * space.md }}>
                {text}
              </Text>
            </View>
          ),
        )}
      </Card>
    </>
  );
};

export default OfficialText;
