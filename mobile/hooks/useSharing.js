import { may } from '@packaging-tracker/rules/roles';

import { links, packs } from '../services/api/sharing';
import { keys } from '../services/keys';
import { useWorkspacePages, useWorkspaceQuery } from './useServerData';
import { useWorkspace } from './useWorkspace';

export { shareRecordedPack } from '../services/share/evidencePack';
export { shareCustomerLink } from '../services/share/links';

export const useMaySeeSharing = () => may(useWorkspace().role, 'seeSharing');

const FRESH = { staleTime: 0 };

export const usePacks = () => useWorkspacePages(keys.packs('all'), packs.page, FRESH);

export const usePack = (id) => useWorkspaceQuery(keys.packs(id), () => packs.detail(id), FRESH);

export const useLinks = () => useWorkspaceQuery(keys.links, () => links.list(), FRESH);
