import { LANGUAGE_NAMES, LANGUAGES } from '@packaging-tracker/rules/languages';
import { useTranslation } from 'react-i18next';

import { useSettings } from '../../hooks/useSettings';
import { Hero, Screen } from '../common';
import { ChoiceCard, Column } from '../ui';

const Language = () => {
  const { t, i18n } = useTranslation('settings');
  const { setLanguage } = useSettings();
  return (
    <Screen header={<Hero back title={t('language')} />}>
      <Column gap="sm" role="radiogroup" aria-label={t('language')}>
        {LANGUAGES.map((code) => (
          <ChoiceCard
            key={code}
            title={LANGUAGE_NAMES[code]}
            selected={code === i18n.language}
            onPress={() => setLanguage(code)}
          />
        ))}
      </Column>
    </Screen>
  );
};

export default Language;
