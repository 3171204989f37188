import { ASSISTANT_LIMITS } from '@packaging-tracker/rules/assistant';
import { useTranslation } from 'react-i18next';

import { makeStyles } from '../../styles';
import { Callout, Column, IconButton, Input, Row } from '../ui';

const useStyles = makeStyles(({ colors, radius, space }) => ({
  composer: { padding: space.md, borderTopWidth: 1, borderTopColor: colors.border },
  box: { flex: 1 },
  input: { minHeight: 48, maxHeight: 100 },
  send: { width: 48, height: 48, borderRadius: radius.md },
}));

const Composer = ({ draft, onChange, onSend, online, busy, failure }) => {
  const { t } = useTranslation('assistant');
  const styles = useStyles();
  const max = ASSISTANT_LIMITS.questionLength;
  const used = [...draft.trim()].length;
  const ready = online && !busy && used > 0 && used <= max;
  const problem = used > max ? t('tooLong', { used, max }) : failure;
  const send = () => ready && onSend(draft.trim());

  return (
    <Column gap="sm" style={styles.composer}>
      {!online && <Callout tone="neutral" icon="cloud-off-outline" message={t('offline')} />}
      {online && problem ? <Callout tone="danger" message={problem} /> : null}
      <Row>
        <Input
          multiline
          label={t('question')}
          placeholder={t('question')}
          value={draft}
          invalid={used > max}
          readOnly={!online}
          onChangeText={onChange}
          enterKeyHint="send"
          // A multi-line field submits on Enter only with these: one for phones, one for browsers.
          submitBehavior="blurAndSubmit"
          blurOnSubmit
          onSubmitEditing={send}
          style={styles.box}
          inputStyle={styles.input}
        />
        <IconButton
          variant="filled"
          icon="send"
          label={t('send')}
          disabled={!ready}
          onPress={send}
          style={styles.send}
        />
      </Row>
    </Column>
  );
};

export default Composer;
