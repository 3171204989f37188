import { useTranslation } from 'react-i18next';

import { useConfirmStore } from '../../stores/confirm';
import { Button, Column, Dialog } from '../ui';

const ConfirmHost = () => {
  const { t } = useTranslation();
  // The question outlives its answer, so that the dialog keeps its words as it fades.
  const { question, answer } = useConfirmStore();
  if (!question) return null;

  const { title, message, confirmLabel, cancelLabel, destructive, icon, onlyTells } = question;
  const decline = () => answer?.(false);
  return (
    <Dialog
      visible={Boolean(answer)}
      icon={icon ?? (destructive ? 'alert-outline' : 'help')}
      tone={destructive ? 'danger' : onlyTells ? 'warning' : 'success'}
      title={title}
      message={message}
      onClose={decline}
    >
      <Column gap="sm">
        <Button
          variant={destructive ? 'destructive' : 'primary'}
          title={onlyTells ? t('close') : confirmLabel}
          onPress={() => answer?.(true)}
        />
        {!onlyTells && (
          <Button variant="quiet" title={cancelLabel ?? t('cancel')} onPress={decline} />
        )}
      </Column>
    </Dialog>
  );
};

export default ConfirmHost;
