import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { openFile, shareFile } from '../../hooks/useFiles';
import { useFormat } from '../../hooks/useFormat';
import { useReports } from '../../hooks/useReports';
import { Hero, LastSynced, QueryView, Screen } from '../common';
import { Button, Callout, Card, DetailRow, Row, Text } from '../ui';

const ReportCard = ({ report }) => {
  const { t } = useTranslation('reports');
  const format = useFormat();
  const [expanded, setExpanded] = useState(false);
  const { title, rows, omittedCount, omittedCodes } = report;
  const action = (name, icon, onPress) => (
    <Button
      variant="secondary"
      size="small"
      icon={icon}
      title={t(name)}
      label={`${t(name)}: ${title}`}
      onPress={onPress}
    />
  );
  return (
    <Card title={title} subtitle={t('generated', { date: format.moment(report.generatedAt) })}>
      {expanded && <Text color="secondary">{t('worksheet')}</Text>}
      {expanded &&
        rows.map(({ category, material, weightKg }) => (
          <DetailRow key={category} label={material} value={`${format.number(weightKg)} kg`} />
        ))}
      {omittedCount > 0 && (
        <Callout
          tone="warning"
          title={t('omitted', { number: format.number(omittedCount) })}
          message={
            expanded && omittedCodes.join(', ') + (omittedCount > omittedCodes.length ? ', …' : '')
          }
        />
      )}
      <Row wrap>
        {action('open', 'eye-outline', () => (rows ? setExpanded(!expanded) : openFile(report)))}
        {action('share', 'share-variant', () => shareFile(report))}
      </Row>
    </Card>
  );
};

const Reports = () => {
  const { t } = useTranslation('reports');
  const query = useReports();
  return (
    <Screen header={<Hero back title={t('title')} />} onRefresh={query.refetch}>
      <QueryView query={query}>
        {(reports) => reports.map((report) => <ReportCard key={report.title} report={report} />)}
      </QueryView>
      <LastSynced query={query} />
    </Screen>
  );
};

export default Reports;
