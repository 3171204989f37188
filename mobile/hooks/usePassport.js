import { readPassport } from '@packaging-tracker/rules/passport/read';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { files } from '../services/device/files';
import { keys } from '../services/keys';
import { workspaceKey } from '../services/scope';

/** A JSON file on the device, as sections in the user's language. */
export function usePassport(path) {
  const { t, i18n } = useTranslation('rules');
  const { language } = i18n;
  return useQuery({
    queryKey: workspaceKey(...keys.passport(path, language)),
    queryFn: async () => readPassport(await files.readText(path), { language, t }),
    staleTime: Infinity,
    gcTime: 0,
    retry: false,
  });
}
