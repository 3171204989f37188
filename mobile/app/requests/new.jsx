import { useLocalSearchParams } from 'expo-router';

import AskSupplier from '../../components/requests/AskSupplier';

const NewRequest = () => {
  const { componentId, skuId, supplierId } = useLocalSearchParams();
  return (
    <AskSupplier
      key={componentId}
      componentId={componentId}
      skuId={skuId}
      supplierId={supplierId}
    />
  );
};

export default NewRequest;
