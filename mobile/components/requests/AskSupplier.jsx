import { useTranslation } from 'react-i18next';

import { usePartToAsk } from '../../hooks/useAsking';
import { useMayAsk } from '../../hooks/useRequests';
import { Hero, Notice, QueryView, Screen } from '../common';
import AskForm from './AskForm';

const AskSupplier = ({ componentId, skuId, supplierId }) => {
  const { t } = useTranslation('requests');
  const mayAsk = useMayAsk();
  const query = usePartToAsk(componentId, skuId);
  const part = query.error?.status === 404 ? null : query.data;
  const header = <Hero back title={t('ask')} />;
  if (mayAsk && part) {
    return <AskForm header={header} part={part} supplierId={supplierId ?? part.supplierId} />;
  }

  return (
    <Screen header={header}>
      {mayAsk ? (
        <QueryView query={query} />
      ) : (
        <Notice
          icon="eye-outline"
          title={t('form.viewer.title')}
          message={t('form.viewer.message')}
        />
      )}
    </Screen>
  );
};

export default AskSupplier;
