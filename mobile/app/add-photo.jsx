import { Redirect, useLocalSearchParams } from 'expo-router';

import AddPhoto from '../components/photos/AddPhoto';
import { usePhotos } from '../hooks/usePhotos';

const AddPhotoRoute = () => {
  const { sku, code } = useLocalSearchParams();
  const { mayAdd } = usePhotos();
  return sku && mayAdd ? <AddPhoto skuId={sku} skuCode={code} /> : <Redirect href="/portfolio" />;
};

export default AddPhotoRoute;
