import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useMayAsk } from '../../hooks/useRequests';
import { Button } from '../ui';

/** Opens the request form, for those who may send one. `supplierId` overrules the component's. */
const AskButton = ({ componentId, skuId, supplierId, ...props }) => {
  const { t } = useTranslation('requests');
  if (!useMayAsk()) return null;
  const params = { componentId, skuId, ...(supplierId && { supplierId }) };
  return (
    <Button
      variant="secondary"
      icon="email-fast-outline"
      title={t('ask')}
      onPress={() => router.push({ pathname: '/requests/new', params })}
      {...props}
    />
  );
};

export default AskButton;
