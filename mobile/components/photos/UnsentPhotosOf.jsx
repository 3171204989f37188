import { usePhotos } from '../../hooks/usePhotos';
import UnsentPhoto from './UnsentPhoto';

/** The photos that still wait for a SKU which can no longer be shown. */
const UnsentPhotosOf = ({ skuId }) =>
  usePhotos({ id: skuId }).unsent.map((photo) => <UnsentPhoto key={photo.id} photo={photo} />);

export default UnsentPhotosOf;
