import { refOf } from '@packaging-tracker/rules/articles';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { LinkChip } from '../ui';

/**
 * Opens the first provision in `article`, which is a citation such as `6(3)` or `Annex VII`, and
 * with `at` a `passage` of its summary or a `line` of its official text.
 */
const ArticleChip = ({ article, label, at }) => {
  const { t } = useTranslation();
  return (
    <LinkChip
      icon="scale-balance"
      label={label ?? t('article', { article })}
      onPress={() =>
        router.push({ pathname: '/articles/[ref]', params: { ref: refOf(article), ...at } })
      }
    />
  );
};

export default ArticleChip;
