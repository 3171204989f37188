import { Redirect, useLocalSearchParams } from 'expo-router';

import AddPhoto from '../components/photos/AddPhoto';

const AddPhotoRoute = () => {
  const { sku, code } = useLocalSearchParams();
  return sku ? <AddPhoto skuId={sku} skuCode={code} /> : <Redirect href="/portfolio" />;
};

export default AddPhotoRoute;
