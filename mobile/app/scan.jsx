import { useLocalSearchParams } from 'expo-router';

import Scanner from '../components/scanner/Scanner';

const Scan = () => <Scanner startTyping={useLocalSearchParams().by === 'typed'} />;

export default Scan;
