import { createContext, useContext } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { size } from '../styles';
import { useTextScale } from '../styles/textScale';

/** The height that the floating tab bar covers; 0 outside the tabs. */
export const TabBarCover = createContext(0);

/** Set inside the detail side of `ListDetail`: `{ beside, onClose }`. */
export const DetailPane = createContext(null);

export const useWide = () => useWindowDimensions().width >= size.wide;

/** True when words need the whole width: rows then stack, and decoration gives way. */
export const useLargeText = () => useTextScale() >= 1.5;

/** How far content must stay from the bottom edge to clear the tab bar and the home bar. */
export const useBottomClearance = () => useContext(TabBarCover) + useSafeAreaInsets().bottom;
