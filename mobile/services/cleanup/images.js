import { Image } from 'expo-image';

export default { wipe: () => Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]) };
