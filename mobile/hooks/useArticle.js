import { useTranslation } from 'react-i18next';

import { assistant } from '../services/api/assistant';
import { useUserQuery } from './useServerData';

export function useArticle(ref) {
  const { i18n } = useTranslation();
  return useUserQuery(['article', ref, i18n.language], () => assistant.article(ref));
}
