export { goBack } from './goBack';
export { useDiscardGuard } from './useDiscardGuard';
