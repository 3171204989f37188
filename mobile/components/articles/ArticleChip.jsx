import { refOf } from '@packaging-tracker/rules/articles';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { LinkChip } from '../ui';

/** Opens the first provision in `article`, which is a citation such as `6(3)` or `Annex VII`. */
const ArticleChip = ({ article, label }) => {
  const { t } = useTranslation();
  return (
    <LinkChip
      icon="scale-balance"
      label={label ?? t('article', { article })}
      onPress={() => router.push(`/articles/${encodeURIComponent(refOf(article))}`)}
    />
  );
};

export default ArticleChip;
