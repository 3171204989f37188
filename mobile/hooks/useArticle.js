import { useTranslation } from 'react-i18next';

import { assistant } from '../services/api/assistant';
import { keys } from '../services/keys';
import { useUserQuery } from './useServerData';

export function useArticle(ref) {
  const { i18n } = useTranslation();
  return useUserQuery(keys.article(ref, i18n.language), () => assistant.article(ref));
}
