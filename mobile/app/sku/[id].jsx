import { useLocalSearchParams } from 'expo-router';

import SkuDetail from '../../components/sku/SkuDetail';

const Sku = () => {
  const { id, component, tab } = useLocalSearchParams();
  return <SkuDetail key={id} id={id} componentId={component} initialTab={tab} />;
};

export default Sku;
