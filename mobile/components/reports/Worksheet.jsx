import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import { reportWarnings, shareReport } from '../../hooks/useReports';
import { Callout, Card, DetailRow, Menu, MenuRow, Text } from '../ui';

const Worksheet = ({ report }) => {
  const { t } = useTranslation('reports');
  const format = useFormat();
  const { rows, levels, workings, totalKg, omitted, omittedCount } = report;
  const weight = (kilograms) => (kilograms === null ? '—' : `${format.number(kilograms)} kg`);
  return (
    <>
      {reportWarnings(report).map(({ name, ...warning }) => (
        <Callout key={name} {...warning} />
      ))}
      <Card title={weight(totalKg)} subtitle={t('total')}>
        {rows.map(({ category, material, weightKg }) => (
          <DetailRow
            key={category}
            label={category === 'unclassified' ? material : `${category} · ${material}`}
            value={weight(weightKg)}
          />
        ))}
      </Card>
      {levels?.length > 0 && (
        <Card title={t('levels.title')}>
          {levels.map(({ level, weightKg }) => (
            <DetailRow key={level} label={t(`levels.${level}`)} value={weight(weightKg)} />
          ))}
        </Card>
      )}
      {workings && (
        <Menu>
          <MenuRow
            icon="table-large"
            title={t('workings.share')}
            subtitle={t('workings.hint')}
            onPress={() => shareReport(report, { fileOf: (current) => current.workings })}
          />
        </Menu>
      )}
      <Text color="secondary">{t('worksheet')}</Text>
      {omitted.length > 0 && (
        <Menu>
          {omitted.map(({ skuId, code, note }) => (
            <MenuRow
              key={code}
              title={code}
              subtitle={note}
              onPress={skuId ? () => router.push(`/sku/${skuId}`) : undefined}
            />
          ))}
        </Menu>
      )}
      {omittedCount > omitted.length && (
        <Text color="secondary">{t('firstShown', { number: omitted.length })}</Text>
      )}
    </>
  );
};

export default Worksheet;
