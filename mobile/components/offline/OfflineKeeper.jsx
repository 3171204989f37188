import { useOfflineKeeper } from '../../hooks/useOffline';

const OfflineKeeper = () => {
  useOfflineKeeper();
  return null;
};

export default OfflineKeeper;
