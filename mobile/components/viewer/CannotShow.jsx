import { useTranslation } from 'react-i18next';

import { openElsewhere } from '../../hooks/useFiles';
import { Notice } from '../common';
import { Button } from '../ui';
import Centered from './Centered';

const CannotShow = ({ file, onRetry }) => {
  const { t } = useTranslation('viewer');
  return (
    <Centered>
      <Notice
        icon="file-alert-outline"
        tone="warning"
        title={t('cannotShow.title')}
        message={t('cannotShow.message')}
      >
        <Button icon="open-in-new" title={t('openElsewhere')} onPress={() => openElsewhere(file)} />
        {onRetry && <Button variant="quiet" title={t('common:retry')} onPress={onRetry} />}
      </Notice>
    </Centered>
  );
};

export default CannotShow;
