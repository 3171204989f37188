import { createContext, useContext } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../ui';

/** The viewer's `onShare`. A file has this one way out, with one set of checks and names. */
export const WayOut = createContext(null);

const OpenElsewhere = ({ onBefore, ...props }) => {
  const { t } = useTranslation('viewer');
  const send = useContext(WayOut);
  const handlePress = () => {
    onBefore?.();
    send('openElsewhere');
  };
  return <Button title={t('openElsewhere')} onPress={handlePress} {...props} />;
};

export default OpenElsewhere;
