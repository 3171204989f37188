import { useLocalSearchParams } from 'expo-router';

import EvidencePack from '../components/share/EvidencePack';

const EvidencePackRoute = () => {
  const { skus = '' } = useLocalSearchParams();
  return <EvidencePack ids={String(skus).split('_')} />;
};

export default EvidencePackRoute;
