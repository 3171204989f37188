import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

const useMotionStore = create(() => ({ reduced: false }));
const follow = (reduced) => useMotionStore.setState({ reduced });

AccessibilityInfo.isReduceMotionEnabled().then(follow);
AccessibilityInfo.addEventListener('reduceMotionChanged', follow);

export const useReducedMotion = () => useMotionStore((state) => state.reduced);
