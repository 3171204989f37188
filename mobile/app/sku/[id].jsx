import { useLocalSearchParams } from 'expo-router';

import SkuDetail from '../../components/sku/SkuDetail';

const Sku = () => {
  const { id, component, tab, scanned } = useLocalSearchParams();
  return <SkuDetail key={id} id={id} componentId={component} initialTab={tab} scanned={scanned} />;
};

export default Sku;
