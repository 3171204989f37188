import { useLocalSearchParams } from 'expo-router';

import Campaign from '../../components/suppliers/Campaign';

const AskSuppliers = () => <Campaign onlyId={useLocalSearchParams().supplier} />;

export default AskSuppliers;
