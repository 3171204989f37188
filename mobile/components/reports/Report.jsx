import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import { shareReport, useReports } from '../../hooks/useReports';
import { Notice, QueryView } from '../common';
import Viewer from '../viewer/Viewer';
import Baseline from './Baseline';
import Freshness from './Freshness';
import Worksheet from './Worksheet';

/** A market's worksheet, or with no market the baseline. It follows each new edition. */
const Report = () => {
  const { t } = useTranslation('reports');
  const format = useFormat();
  const { market = null } = useLocalSearchParams();
  const query = useReports();
  const report = query.data?.find((other) => other.market === market);
  if (!report) {
    return (
      <Viewer title={t('title')}>
        <Freshness query={query} />
        <QueryView query={query}>
          {() => <Notice icon="file-question-outline" tone="neutral" title={t('gone')} />}
        </QueryView>
      </Viewer>
    );
  }

  if (!market) return <Baseline report={report} query={query} />;
  return (
    <Viewer
      title={report.title}
      subtitle={t('generated', { date: format.moment(report.generatedAt) })}
      onShare={(how) => shareReport(report, { how })}
    >
      <Freshness query={query} />
      <Worksheet report={report} />
    </Viewer>
  );
};

export default Report;
