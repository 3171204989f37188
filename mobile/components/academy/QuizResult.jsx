import { PASS_SCORE } from '@packaging-tracker/rules/academy/quiz';
import { levelFor } from '@packaging-tracker/rules/academy/xp';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormat } from '../../hooks/useFormat';
import { Hero, Screen } from '../common';
import { goBack } from '../navigation';
import { Button, Card, Chip, Column, IconTile, Menu, MenuRow, Row, Text } from '../ui';
import CertificateCard from './CertificateCard';
import LevelProgress from './LevelProgress';

const styles = StyleSheet.create({
  centred: { alignItems: 'center' },
  chips: { justifyContent: 'center' },
  button: { flexGrow: 1 },
});

const DOUBLE_TAP_MS = 600;

/** The buttons appear where Submit was, so they wait out the second tap of a double tap. */
function useSettled() {
  const [settled, setSettled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return settled;
}

const Mistakes = ({ course, review }) => {
  const { t } = useTranslation('academy');
  const wrong = review.filter(({ correct }) => !correct);
  if (wrong.length === 0) return null;
  return (
    <>
      <Text variant="heading">{t('result.mistakes', { count: wrong.length })}</Text>
      <Menu>
        {wrong.map(({ questionId, lessonId }) => (
          <MenuRow
            key={questionId}
            title={course.questions.find(({ id }) => id === questionId).text}
            subtitle={t('result.reread', {
              lesson: course.lessons.find(({ id }) => id === lessonId).title,
            })}
            onPress={() => router.push(`/lessons/${lessonId}`)}
          />
        ))}
      </Menu>
    </>
  );
};

const QuizResult = ({ course, quiz: { result, restart } }) => {
  const { t } = useTranslation('academy');
  const format = useFormat();
  const settled = useSettled();
  const { passed, score, xp, xpGained, level, certificate } = result;
  const footer = (
    <Row wrap>
      <Button
        variant={passed ? 'secondary' : 'primary'}
        title={t('result.retake')}
        disabled={!settled}
        style={styles.button}
        onPress={restart}
      />
      <Button
        variant={passed ? 'primary' : 'secondary'}
        title={t('result.done')}
        disabled={!settled}
        style={styles.button}
        onPress={goBack}
      />
    </Row>
  );
  return (
    <Screen header={<Hero back title={course.title} />} footer={footer}>
      <Column gap="sm" style={styles.centred} aria-live="polite">
        <IconTile
          icon={passed ? 'check-bold' : 'book-open-variant'}
          tone={passed ? 'success' : 'warning'}
          size={80}
          round
        />
        <Text variant="title" center>
          {t(passed ? 'result.passed' : 'result.failed')}
        </Text>
        <Text variant="figure" color={passed ? 'brand' : 'warning'} maxFontSizeMultiplier={1.3}>
          {format.percent(score)}
        </Text>
        <Row wrap style={styles.chips}>
          <Chip tone="violet" icon="star" label={t('result.gained', { xp: xpGained })} />
          {level > levelFor(xp - xpGained) && (
            <Chip tone="success" icon="arrow-up-bold" label={t('result.levelUp')} />
          )}
        </Row>
        {!passed && <Text center>{t('result.passMark', { score: PASS_SCORE })}</Text>}
        {!certificate && xpGained > 0 && (
          <Text color="secondary" center>
            {t('result.retakeRule')}
          </Text>
        )}
      </Column>
      {certificate && <CertificateCard certificate={certificate} />}
      <Card>
        <LevelProgress progress={result} />
      </Card>
      <Mistakes course={course} review={result.review} />
    </Screen>
  );
};

export default QuizResult;
