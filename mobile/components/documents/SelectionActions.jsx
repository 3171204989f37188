import { useTranslation } from 'react-i18next';

import { openEvidencePack } from '../../hooks/useEvidencePack';
import { useKeepOffline } from '../../hooks/useOffline';
import { toast } from '../../stores/toast';
import { Button, Row } from '../ui';

const GROW = { flexGrow: 1 };

const SelectionActions = ({ skus }) => {
  const { t } = useTranslation('offline');
  const { keep, sizing } = useKeepOffline();
  const handleKeep = async () => {
    const agreed = await keep({ type: 'skus', ids: skus.map(({ id }) => id) }, skus);
    if (agreed) toast.success(t('keeping', { count: skus.length }));
  };
  const shared = { size: 'small', disabled: skus.length === 0, style: GROW };
  return (
    <Row wrap>
      <Button
        {...shared}
        variant="secondary"
        title={t('keep')}
        busy={sizing}
        onPress={handleKeep}
      />
      <Button {...shared} title={t('pack:title')} onPress={() => openEvidencePack(skus)} />
    </Row>
  );
};

export default SelectionActions;
