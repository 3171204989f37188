import { daysBetween } from '@packaging-tracker/rules/calendar';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormat } from '../../hooks/useFormat';
import { makeStyles } from '../../styles';
import ArticleChip from '../articles/ArticleChip';
import { Card, Chip, Column, Icon, Row, Text } from '../ui';

const useStyles = makeStyles(({ radius, space, colors }) => ({
  top: { alignItems: 'flex-start' },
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

const DeadlineCard = ({ deadline, today, children, ...props }) => {
  const { t } = useTranslation('deadlines');
  const styles = useStyles();
  const format = useFormat();
  const { date, title, article, binds, conditional } = deadline;
  return (
    <Card {...props}>
      <Row gap="md" style={styles.top}>
        <Countdown days={daysBetween(today, date)} />
        <Column gap="xs" grow>
          <Text variant="strong" color="brand">
            {conditional ? t('earliest', { date: format.day(date) }) : format.day(date)}
          </Text>
          <Text variant="label">{title}</Text>
          <Text color="secondary">{t('binds', { binds })}</Text>
          <Row gap="xs" wrap>
            {/* A card that is itself a button can hold no link. */}
            {props.onPress ? (
              <Chip icon="scale-balance" label={t('common:article', { article })} />
            ) : (
              <ArticleChip article={article} />
            )}
            {children}
          </Row>
        </Column>
      </Row>
    </Card>
  );
};

export default DeadlineCard;
