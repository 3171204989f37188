import { daysBetween } from '@packaging-tracker/rules/calendar';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormat } from '../../hooks/useFormat';
import { makeStyles } from '../../styles';
import ArticleChip from '../articles/ArticleChip';
import { Card, Chip, Column, Icon, Row, Text } from '../ui';

const useStyles = makeStyles(({ radius, space, colors }) => ({
  countdown: {
    minWidth: 72,
    minHeight: 64,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.sm,
    borderRadius: radius.md,
    backgroundColor: colors.inset,
  },
}));

const Countdown = ({ days }) => {
  const { t } = useTranslation('deadlines');
  const styles = useStyles();
  const format = useFormat();
  return (
    <View style={styles.countdown}>
      {days > 0 ? (
        <Text variant="title" role={undefined} color="brand">
          {format.number(days)}
        </Text>
      ) : (
        <Icon name={days === 0 ? 'calendar-today' : 'history'} color="brand" />
      )}
      <Text variant="tag" color="secondary">
        {days > 0 ? t('daysLeft', { count: days }) : t(days === 0 ? 'today' : 'passed')}
      </Text>
    </View>
  );
};

const DeadlineCard = ({ deadline, today, note, children, ...props }) => {
  const { t } = useTranslation('deadlines');
  const format = useFormat();
  const { date, title, article, binds, conditional } = deadline;
  return (
    <Card {...props}>
      <Row gap="md" wrap>
        <Countdown days={daysBetween(today, date)} />
        <Text variant="label" color="brand" style={{ maxWidth: '100%' }}>
          {conditional ? t('earliest', { date: format.day(date) }) : format.day(date)}
        </Text>
      </Row>
      <Column gap="xs">
        <Text variant="label">{title}</Text>
        <Text color="secondary">{t('binds', { binds })}</Text>
        <Row gap="xs" wrap>
          <ArticleChip article={article} />
          {note ? <Chip label={note} /> : null}
        </Row>
      </Column>
      {children}
    </Card>
  );
};

export default DeadlineCard;
