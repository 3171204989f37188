import { skus } from '../services/api/skus';
import { useWorkspaceQuery } from './useServerData';

export const useSku = (id) => useWorkspaceQuery(['sku', id], () => skus.detail(id));
