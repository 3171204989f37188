import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { makeStyles, useTheme } from '../../styles';
import ArticleChip from '../articles/ArticleChip';
import { articleName } from '../articles/articleName';
import { LinkChip, Row, Text } from '../ui';

const useStyles = makeStyles(({ colors, radius, space }) => ({
  bubble: { gap: space.xs, padding: space.lg, borderRadius: radius.lg },
  question: { alignSelf: 'flex-end', maxWidth: '80%', backgroundColor: colors.brand },
  answer: {
    alignSelf: 'flex-start',
    maxWidth: '92%',
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  citations: { marginBottom: -space.sm },
}));

const Citation = ({ citation: { type, ref, title, position }, source }) => {
  const { t } = useTranslation('assistant');
  const at = position >= 0 && { [source === 'official' ? 'line' : 'passage']: position };
  return type === 'lesson' ? (
    <LinkChip
      icon="school-outline"
      tone="violet"
      label={t('lesson', { title })}
      onPress={() => router.push(`/lessons/${ref}`)}
    />
  ) : (
    <ArticleChip
      article={ref}
      at={at}
      label={[articleName(t, ref), title].filter(Boolean).join(' · ')}
    />
  );
};

export const QuestionBubble = ({ text, onLayout }) => {
  const styles = useStyles();
  return (
    <View style={[styles.bubble, styles.question]} onLayout={onLayout}>
      <Text variant="lead" color="onBrand" selectable>
        {text}
      </Text>
    </View>
  );
};

export const AnswerBubble = ({ heading, text, citations, source }) => {
  const { t } = useTranslation('assistant');
  const styles = useStyles();
  return (
    <View testID="answer" style={[styles.bubble, styles.answer]}>
      {heading ? (
        <Text role="heading" variant="label">
          {heading}
        </Text>
      ) : null}
      <Text variant="lead" selectable>
        {text}
      </Text>
      <Text variant="caption" color="secondary">
        {source ? t(`source.${source}`) : t('rephrase')}
      </Text>
      {citations.length > 0 && (
        <View style={styles.citations}>
          {citations.map((citation) => (
            <Citation key={citation.ref} citation={citation} source={source} />
          ))}
        </View>
      )}
    </View>
  );
};

export const SearchingBubble = () => {
  const { t } = useTranslation('assistant');
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Row style={[styles.bubble, styles.answer]}>
      <ActivityIndicator aria-hidden color={colors.graphic} />
      <Text color="secondary">{t('searching')}</Text>
    </Row>
  );
};
