import { useTranslation } from 'react-i18next';

import { SUPPLIER_COUNTS } from '../../hooks/useSuppliers';
import { Chip, Row } from '../ui';

const LOOKS = {
  overdueCount: { tone: 'danger', icon: 'timer-off-outline' },
  unaskedCount: { tone: 'warning', icon: 'email-fast-outline' },
  reviewCount: { tone: 'violet', icon: 'eye-outline' },
  waitingCount: { tone: 'info', icon: 'clock-outline' },
};

/** Where the parts that a supplier owes something for stand. */
const CountChips = ({ supplier }) => {
  const { t } = useTranslation('suppliers');
  const counts = SUPPLIER_COUNTS.filter((name) => supplier[name] > 0);
  return (
    <Row gap="xs" wrap>
      {counts.map((name) => (
        <Chip key={name} {...LOOKS[name]} label={t(`counts.${name}`, { total: supplier[name] })} />
      ))}
      {counts.length === 0 && <Chip tone="success" icon="check" label={t('nothingOwed')} />}
      {!supplier.contactEmail && (
        <Chip icon="email-off-outline" label={t('requests:form.noAddress')} />
      )}
    </Row>
  );
};

export default CountChips;
