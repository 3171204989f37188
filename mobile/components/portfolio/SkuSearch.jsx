import { startTransition, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SearchField } from '../ui';

/** Holds what is typed, so that a keystroke redraws only the field and the list follows in a transition. */
const SkuSearch = ({ onSearch }) => {
  const { t } = useTranslation('portfolio');
  const [typed, setTyped] = useState('');
  function handleChange(text) {
    setTyped(text);
    startTransition(() => onSearch(text));
  }
  return (
    <SearchField
      label={t('search')}
      value={typed}
      onChangeText={handleChange}
      style={{ flex: 1 }}
    />
  );
};

export default SkuSearch;
