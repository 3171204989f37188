import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import { shareReport } from '../../hooks/useReports';
import { Button, Card, Chip, Row } from '../ui';

const ReportCard = ({ report }) => {
  const { t } = useTranslation('reports');
  const format = useFormat();
  const { kind, title, market, generatedAt, totalKg, partial, omittedCount } = report;
  const action = (name, icon, onPress) => (
    <Button
      variant="secondary"
      size="small"
      icon={icon}
      title={t(name)}
      label={`${t(name)}: ${title}`}
      onPress={onPress}
      style={{ flexGrow: 1 }}
    />
  );
  const open = () => router.push({ pathname: '/report', params: market ? { market } : {} });
  return (
    <Card
      icon={kind === 'epr_csv' ? 'file-table-outline' : 'file-chart-outline'}
      title={title}
      subtitle={t('generated', { date: format.moment(generatedAt) })}
    >
      {kind === 'epr_csv' && (
        <Row gap="xs" wrap>
          {totalKg !== null && <Chip icon="weight" label={`${format.number(totalKg)} kg`} />}
          {partial && <Chip tone="warning" icon="calendar-clock-outline" label={t('partial')} />}
          {omittedCount > 0 && (
            <Chip
              tone="warning"
              icon="alert-outline"
              label={t('omitted', { number: format.number(omittedCount) })}
            />
          )}
        </Row>
      )}
      <Row wrap>
        {action('open', 'eye-outline', open)}
        {action('share', 'share-variant', () => shareReport(report))}
        {report.skuList &&
          action('skuList', 'table-large', () =>
            shareReport(report, { fileOf: (current) => current.skuList ?? current }),
          )}
      </Row>
    </Card>
  );
};

export default ReportCard;
