import { useTranslation } from 'react-i18next';

import { usePermission } from '../../hooks/usePush';
import { exactAlarms } from '../../services/device/exactAlarms';
import { Menu, MenuRow } from '../ui';

const ExactAlarmNote = () => {
  const { t } = useTranslation('reminders');
  const allowed = usePermission() === 'granted';
  if (!allowed || !exactAlarms.needAllowing()) return null;
  return (
    <Menu>
      <MenuRow
        icon="alarm-check"
        tone="info"
        titleVariant="strong"
        title={t('exact.title')}
        subtitle={t('exact.message')}
        onPress={exactAlarms.openSetting}
      />
    </Menu>
  );
};

export default ExactAlarmNote;
