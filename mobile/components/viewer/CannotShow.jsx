import { useTranslation } from 'react-i18next';

import { Notice } from '../common';
import { Button } from '../ui';
import Centered from './Centered';
import OpenElsewhere from './OpenElsewhere';

const CannotShow = ({ onRetry }) => {
  const { t } = useTranslation('viewer');
  return (
    <Centered>
      <Notice
        icon="file-alert-outline"
        tone="warning"
        title={t('cannotShow.title')}
        message={t('cannotShow.message')}
      >
        <OpenElsewhere icon="open-in-new" />
        {onRetry && <Button variant="quiet" title={t('common:retry')} onPress={onRetry} />}
      </Notice>
    </Centered>
  );
};

export default CannotShow;
