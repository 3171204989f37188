export { useIsFocused } from '@react-navigation/native';

export { goBack } from './goBack';
export { useDiscardGuard } from './useDiscardGuard';
