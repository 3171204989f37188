import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useSignOut } from '../../hooks/useAccount';
import { useUnlock } from '../../hooks/useLock';
import { makeStyles, space } from '../../styles';
import { Notice } from '../common';
import { Button, Callout, Card } from '../ui';

const useStyles = makeStyles(() => ({
  page: { flexGrow: 1, justifyContent: 'center', padding: space.xl },
  card: { alignSelf: 'center', width: '100%', maxWidth: 400, paddingVertical: 0 },
}));

const LockScreen = () => {
  const { t } = useTranslation('lock');
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const { unlock, outcome, passcodeOffered } = useUnlock();
  // No dialog opens while the app is locked, so the question is asked in place.
  const [question, setQuestion] = useState(null);
  const signOut = useSignOut((asked) => new Promise((answer) => setQuestion({ ...asked, answer })));

  const problem = {
    unavailable: 'noScreenLock',
    failed: passcodeOffered ? 'passcodeHint' : 'failed',
  }[outcome];
  return (
    <ScrollView
      style={{ marginTop: top, marginBottom: bottom }}
      contentContainerStyle={styles.page}
    >
      <Card variant="feature" style={styles.card}>
        {question ? (
          <Notice
            icon={question.icon}
            tone="danger"
            title={question.title}
            message={question.message}
          >
            <Button
              variant="destructive"
              title={question.confirmLabel}
              onPress={() => question.answer(true)}
            />
            <Button variant="quiet" title={t('common:cancel')} onPress={() => setQuestion(null)} />
          </Notice>
        ) : (
          <Notice icon="lock-outline" title={t('title')} message={t('message')}>
            {problem && <Callout tone="danger" message={t(problem)} />}
            <Button
              icon={passcodeOffered ? 'dialpad' : 'fingerprint'}
              title={t(passcodeOffered ? 'usePasscode' : 'unlock')}
              onPress={unlock}
            />
            <Button variant="quiet" title={t('account:signOut.action')} onPress={signOut} />
          </Notice>
        )}
      </Card>
    </ScrollView>
  );
};

export default LockScreen;
