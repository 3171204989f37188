import { useTranslation } from 'react-i18next';

import IconButton from './IconButton';
import Input from './Input';

const SearchField = ({ label, value, onChangeText, ...props }) => {
  const { t } = useTranslation();
  return (
    <Input
      role="searchbox"
      icon="magnify"
      label={label}
      placeholder={label}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      right={
        value ? (
          <IconButton
            icon="close-circle"
            label={t('clearSearch')}
            onPress={() => onChangeText('')}
          />
        ) : null
      }
      {...props}
    />
  );
};

export default SearchField;
