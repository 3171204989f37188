import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import { useOnline } from '../../hooks/useOnline';
import { shareReport, useEarlierEdition } from '../../hooks/useReports';
import { Button, Callout, Skeleton } from '../ui';
import Viewer from '../viewer/Viewer';
import Freshness from './Freshness';

/** The baseline PDF. Until a new edition has arrived, the earlier one shows, marked as old. */
const Baseline = ({ report, query }) => {
  const { t } = useTranslation('reports');
  const format = useFormat();
  const online = useOnline();
  const earlier = useEarlierEdition(report);
  const shown = earlier ?? report;
  const banner = earlier ? (
    <Callout
      tone="warning"
      title={t('earlier.title')}
      message={t('earlier.message', { date: format.moment(report.generatedAt) })}
    >
      {online && (
        <Button
          variant="secondary"
          size="small"
          title={t('earlier.fetch')}
          busy={query.isFetching}
          onPress={() => query.refetch()}
        />
      )}
    </Callout>
  ) : (
    <Freshness query={query} />
  );
  return (
    <Viewer
      title={report.title}
      subtitle={t('generated', { date: format.moment(shown.generatedAt) })}
      onShare={(how) => shareReport(report, { how })}
      file={shown}
      banner={banner}
    >
      {earlier === undefined ? <Skeleton rows={1} /> : undefined}
    </Viewer>
  );
};

export default Baseline;
