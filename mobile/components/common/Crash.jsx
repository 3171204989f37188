import { useTranslation } from 'react-i18next';

import { Button } from '../ui';
import Hero from './Hero';
import Notice from './Notice';
import Screen from './Screen';

const Crash = ({ retry }) => {
  const { t } = useTranslation();
  return (
    <Screen header={<Hero title={t('appName')} />}>
      <Notice icon="alert-circle-outline" tone="danger" title={t('errors.unexpected')}>
        <Button title={t('retry')} onPress={retry} />
      </Notice>
    </Screen>
  );
};

export default Crash;
