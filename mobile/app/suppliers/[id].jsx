import { useLocalSearchParams } from 'expo-router';

import SupplierDetail from '../../components/suppliers/SupplierDetail';

const Supplier = () => {
  const { id } = useLocalSearchParams();
  return <SupplierDetail key={id} id={id} />;
};

export default Supplier;
