import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormat } from '../../hooks/useFormat';
import { makeStyles } from '../../styles';
import { Button, Column, IconTile, Text } from '../ui';
import { describeEvent } from './describeEvent';

const useStyles = makeStyles(({ colors, space }) => ({
  event: { flexDirection: 'row', gap: space.md },
  rail: { alignItems: 'center' },
  line: { flex: 1, width: 2, backgroundColor: colors.border },
  action: { alignSelf: 'flex-start' },
  spaced: { paddingBottom: space.xl },
}));

const HistoryEvent = ({ event, sku, last }) => {
  const { t } = useTranslation('history');
  const styles = useStyles();
  const format = useFormat();
  const { icon, tone, title, lines } = describeEvent(event, t, format, sku);
  // A lapse happens on a day, not at a time.
  const when = event.kind.endsWith('_lapsed')
    ? format.day(event.at.slice(0, 10))
    : format.moment(event.at);
  return (
    <View role="listitem" style={styles.event}>
      <View style={styles.rail}>
        <IconTile icon={icon} tone={tone} size={36} round />
        {!last && <View style={styles.line} />}
      </View>
      <Column gap={null} grow style={!last && styles.spaced}>
        <Text variant="strong">{title}</Text>
        <Text variant="caption" color="secondary">
          {when}
        </Text>
        {lines.map((line, index) => (
          <Text key={index}>{line}</Text>
        ))}
        {event.detail.packId ? (
          <Button
            variant="quiet"
            size="small"
            title={t('pack:records.open')}
            style={styles.action}
            onPress={() => router.push(`/packs/${event.detail.packId}`)}
          />
        ) : null}
      </Column>
    </View>
  );
};

export default HistoryEvent;
