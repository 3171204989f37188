import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useOnline } from '../../hooks/useOnline';
import { messageOf } from '../../hooks/useServerData';
import { Hero, Screen } from '../common';
import { Button, Callout, ChoiceCard, Column, Row, Text } from '../ui';
import Stepper from './Stepper';

const styles = StyleSheet.create({ button: { flexGrow: 1 } });

const QuizQuestion = ({ course, quiz }) => {
  const { t } = useTranslation('academy');
  const online = useOnline();
  const scroller = useRef(null);
  const { step, question, busy, error } = quiz;
  const total = course.questions.length;
  const last = step === total - 1;
  const chosen = quiz.answers[question.id];

  const goTo = (target) => {
    quiz.goTo(target);
    scroller.current?.scrollTo({ y: 0, animated: false });
  };

  const header = (
    <Hero
      back
      form="progress"
      title={t('quiz.title')}
      subtitle={t('quiz.position', { number: step + 1, total })}
    >
      <Stepper count={total} current={step} />
    </Hero>
  );
  const footer = (
    <>
      {!online && <Callout tone="warning" icon="cloud-off-outline" message={t('quiz.offline')} />}
      {online && last && error && <Callout tone="danger" message={messageOf(error)} />}
      <Row wrap>
        {step > 0 && (
          <Button
            variant="secondary"
            title={t('quiz.previous')}
            disabled={busy}
            style={styles.button}
            onPress={() => goTo(step - 1)}
          />
        )}
        <Button
          title={t(last ? 'quiz.submit' : 'quiz.next')}
          disabled={!chosen || (last && !online)}
          busy={busy}
          style={styles.button}
          onPress={last ? quiz.submit : () => goTo(step + 1)}
        />
      </Row>
    </>
  );
  return (
    <Screen header={header} footer={footer} scrollRef={scroller}>
      <Text variant="subheading" aria-live="polite">
        {question.text}
      </Text>
      <Column role="radiogroup" aria-label={question.text}>
        {question.options.map(({ id, text }) => (
          <ChoiceCard
            key={id}
            title={text}
            selected={id === chosen}
            disabled={busy}
            onPress={() => quiz.choose(id)}
          />
        ))}
      </Column>
    </Screen>
  );
};

export default QuizQuestion;
