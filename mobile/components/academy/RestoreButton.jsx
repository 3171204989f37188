import { useTranslation } from 'react-i18next';

import { useOnline } from '../../hooks/useOnline';
import { useOffer, useRestore } from '../../hooks/usePurchases';
import { Button } from '../ui';

const RestoreButton = ({ disabled, ...props }) => {
  const { t } = useTranslation('academy');
  const online = useOnline();
  const offer = useOffer().data;
  const restore = useRestore(offer);
  if (!offer?.available) return null;
  return (
    <Button
      variant="quiet"
      icon="restore"
      title={t('restore.action')}
      disabled={disabled || !online}
      busy={restore.isPending}
      onPress={() => restore.mutate()}
      {...props}
    />
  );
};

export default RestoreButton;
