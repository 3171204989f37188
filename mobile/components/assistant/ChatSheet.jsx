import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAssistant } from '../../hooks/useAssistant';
import { useOnline } from '../../hooks/useOnline';
import { messageOf } from '../../hooks/useServerData';
import { confirm } from '../../stores/confirm';
import { toast } from '../../stores/toast';
import { makeStyles } from '../../styles';
import { goBack, useDiscardGuard } from '../navigation';
import { IconButton, IconTile, KeyboardSpace, Row, Text } from '../ui';
import Composer from './Composer';
import Conversation from './Conversation';

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  screen: { flex: 1, justifyContent: 'flex-end' },
  scrim: { ...StyleSheet.absoluteFillObject, backgroundColor: colors.scrim, opacity: 0.55 },
  sheet: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: size.content,
    height: '86%',
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    backgroundColor: colors.page,
    boxShadow: `0 0 0 1px ${colors.border}`,
  },
  header: {
    padding: space.sm,
    paddingLeft: space.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  title: { flex: 1 },
}));

/** A route drawn as a sheet, so that a citation opens over it and Back returns to the chat. */
const ChatSheet = () => {
  const { t } = useTranslation('assistant');
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const online = useOnline();
  const { chat, ask, clear } = useAssistant();
  const [draft, setDraft] = useState('');
  useDiscardGuard(draft.trim() !== '');

  const send = (question) => {
    setDraft('');
    ask.mutate(question, { onError: () => setDraft((typed) => typed || question) });
  };

  const clearAfterAsking = async () => {
    const sure = await confirm({
      title: t('clear.title'),
      message: t('clear.message'),
      confirmLabel: t('clear.confirm'),
      destructive: true,
    });
    if (sure) clear.mutate(undefined, { onError: (error) => toast.error(messageOf(error)) });
  };

  return (
    <KeyboardSpace style={styles.screen}>
      <Pressable aria-hidden tabIndex={-1} style={styles.scrim} onPress={goBack} />
      <View style={[styles.sheet, { paddingBottom: bottom }]}>
        <Row style={styles.header}>
          <IconTile icon="robot-outline" size={36} round />
          <Text variant="subheading" style={styles.title}>
            {t('title')}
          </Text>
          {chat.data?.length > 0 && (
            <IconButton
              icon="delete-outline"
              label={t('clear.action')}
              disabled={!online}
              onPress={clearAfterAsking}
            />
          )}
          <IconButton icon="close" label={t('common:close')} onPress={goBack} />
        </Row>
        <Conversation
          chat={chat}
          pending={ask.isPending ? ask.variables : null}
          onAsk={ask.mutate}
          disabled={!online}
        />
        <Composer
          draft={draft}
          onChange={setDraft}
          onSend={send}
          online={online}
          busy={ask.isPending}
          failure={ask.error && messageOf(ask.error)}
        />
      </View>
    </KeyboardSpace>
  );
};

export default ChatSheet;
