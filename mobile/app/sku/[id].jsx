import { useLocalSearchParams } from 'expo-router';

import SkuDetail from '../../components/sku/SkuDetail';
import { useMoveBesideList } from '../../hooks/useOpenRecord';

const Sku = () => {
  const { id, component, tab, scanned } = useLocalSearchParams();
  useMoveBesideList('sku', '/portfolio');
  return <SkuDetail key={id} id={id} componentId={component} initialTab={tab} scanned={scanned} />;
};

export default Sku;
