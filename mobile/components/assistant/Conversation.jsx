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
  const newest = pending ?? chat.data?.[0]?.id;

  // Earlier messages also make the content grow, and must not send the reader back down.
  const followNewest = () => {
    if (followed.current === newest) return;
    followed.current = newest;
    if (newest) scroller.current.scrollToEnd({ animated: false });
  };

  return (
    <ScrollView
      ref={scroller}
      role="log"
      aria-live="polite"
      aria-label={t('title')}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={followNewest}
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
          [...messages].reverse().map(({ id, role, ...message }) => {
            const Bubble = role === 'user' ? QuestionBubble : AnswerBubble;
            return <Bubble key={id} {...message} />;
          })
        }
      </QueryView>
      {pending ? (
        <>
          <QuestionBubble text={pending} />
          <SearchingBubble />
        </>
      ) : null}
    </ScrollView>
  );
};

export default Conversation;
