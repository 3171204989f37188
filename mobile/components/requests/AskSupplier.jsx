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
  if (mayAsk && part?.fields.length > 0) {
    return <AskForm header={header} part={part} supplierId={supplierId ?? part.supplierId} />;
  }

  const notice = (name, icon) => (
    <Notice icon={icon} title={t(`form.${name}.title`)} message={t(`form.${name}.message`)} />
  );
  return (
    <Screen header={header}>
      {mayAsk ? (
        <QueryView query={query}>{() => notice('noGap', 'check-circle-outline')}</QueryView>
      ) : (
        notice('viewer', 'eye-outline')
      )}
    </Screen>
  );
};

export default AskSupplier;
