import { LANGUAGE_NAMES, LANGUAGES } from '@packaging-tracker/rules/languages';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceCard, Column, Menu, MenuRow, Sheet, Text } from '../ui';

/** An authority is owed its answer in a language that it understands, which may not be the app's. */
const IndexLanguage = ({ value, onChange }) => {
  const { t } = useTranslation('pack');
  const [choosing, setChoosing] = useState(false);
  const choose = (code) => {
    onChange(code);
    setChoosing(false);
  };
  return (
    <>
      <Menu>
        <MenuRow
          icon="translate"
          title={t('language.title')}
          subtitle={LANGUAGE_NAMES[value]}
          onPress={() => setChoosing(true)}
        />
      </Menu>
      <Sheet title={t('language.title')} visible={choosing} onClose={() => setChoosing(false)}>
        <Text color="secondary">{t('language.note')}</Text>
        <Column gap="sm" role="radiogroup" aria-label={t('language.title')}>
          {LANGUAGES.map((code) => (
            <ChoiceCard
              key={code}
              title={LANGUAGE_NAMES[code]}
              selected={code === value}
              onPress={() => choose(code)}
            />
          ))}
        </Column>
      </Sheet>
    </>
  );
};

export default IndexLanguage;
