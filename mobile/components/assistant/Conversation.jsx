import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { space } from '../../styles';
import { QueryView } from '../common';
import { Button, Column, Text } from '../ui';
import { AnswerBubble, QuestionBubble, SearchingBubble } from './Bubble';

const EXAMPLES = ['substances', 'supplier', 'documents'];

const styles = StyleSheet.create({ content: { gap: space.sm, padding: space.lg } });

const Introduction = ({ onAsk, disabled }) => {
  const { t } = useTranslation('assistant');
  return (
    <Column>
      <Text variant="lead" color="secondary">
        {t('intro')}
      </Text>
      {EXAMPLES.map((name) => t(`examples.${name}`)).map((question) => (
        <Button
          key={question}
          variant="secondary"
          size="small"
          title={question}
          disabled={disabled}
          onPress={() => onAsk(question)}
        />
      ))}
    </Column>
  );
};

/** `pending` is the question that waits for its answer. */
const Conversation = ({ chat, pending, onAsk, disabled }) => {
  const { t } = useTranslation('assistant');
  const scroller = useRef(null);
  const followed = useRef(null);
  const newest = pending ?? chat.data?.find(({ role }) => role === 'user')?.id;

  // A long answer is read from its question down. Earlier messages that load also move that
  // question, and must not send the reader back to it.
  const follow =
    (key) =>
    ({ nativeEvent: { layout } }) => {
      if (key !== newest || followed.current === key) return;
      followed.current = key;
      scroller.current.scrollTo({ y: layout.y - space.lg, animated: false });
    };

  return (
    <ScrollView
      ref={scroller}
      role="log"
      aria-live="polite"
      aria-label={t('title')}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
    >
      {chat.hasNextPage && (
        <Button
          variant="quiet"
          size="small"
          title={t('earlier')}
          busy={chat.isFetchingNextPage}
          disabled={disabled}
          onPress={chat.loadMore}
        />
      )}
      <QueryView query={chat} empty={!pending && <Introduction {...{ onAsk, disabled }} />}>
        {(messages) =>
          [...messages]
            .reverse()
            .map(({ id, role, ...message }) =>
              role === 'user' ? (
                <QuestionBubble key={id} text={message.text} onLayout={follow(id)} />
              ) : (
                <AnswerBubble key={id} {...message} />
              ),
            )
        }
      </QueryView>
      {pending ? (
        <>
          <QuestionBubble text={pending} onLayout={follow(pending)} />
          <SearchingBubble />
        </>
      ) : null}
    </ScrollView>
  );
};

export default Conversation;
