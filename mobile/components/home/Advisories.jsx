import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { routeFor } from '../../utils/targets';
import { Button, Callout, Menu, MenuRow, Tappable } from '../ui';

const ALARM = 'beyond-limit';
const SHOWN_AT_FIRST = 3;

const LOOKS = {
  'answers-to-review': { icon: 'email-check-outline', tone: 'violet' },
  'suppliers-to-ask': { icon: 'email-fast-outline', tone: 'info' },
  'doc-not-issued': { icon: 'file-document-edit-outline' },
  'doc-file-missing': { icon: 'file-question-outline' },
  'doc-lapsing': { icon: 'timer-sand' },
  'evidence-lapsing': { icon: 'flask-outline' },
  'not-graded': { icon: 'help-circle-outline' },
};

// The others count SKUs, and open the portfolio on those.
const ROUTES = {
  'answers-to-review': { pathname: '/requests', params: { show: 'review' } },
  'suppliers-to-ask': '/suppliers',
};

const open = (id) =>
  router.navigate(ROUTES[id] ?? routeFor({ targetType: 'portfolio', targetId: id }));

/** A result beyond a legal limit stands apart from the other advisories. */
const Alarm = ({ advisories }) => {
  const { t } = useTranslation('home');
  const alarm = advisories.find(({ id }) => id === ALARM);
  return (
    alarm && (
      <Tappable testID="alarm" label={`${alarm.label}. ${t('alarm')}`} onPress={() => open(ALARM)}>
        <Callout tone="danger" icon="alert-octagon" title={alarm.label} message={t('alarm')} />
      </Tappable>
    )
  );
};

/** The server lists them by weight. The first few show, and the rest are a tap away. */
const Advisories = ({ advisories }) => {
  const { t } = useTranslation('home');
  const [expanded, setExpanded] = useState(false);
  const rows = advisories.filter(({ id }) => id !== ALARM);
  // A button that hides one row would take as much room as the row.
  const folds = rows.length > SHOWN_AT_FIRST + 1;
  const shown = folds && !expanded ? rows.slice(0, SHOWN_AT_FIRST) : rows;
  return (
    <>
      <Alarm advisories={advisories} />
      {rows.length > 0 && (
        <Menu>
          {shown.map(({ id, label }) => (
            <MenuRow
              key={id}
              icon="alert-outline"
              tone="warning"
              {...LOOKS[id]}
              title={label}
              titleVariant="strong"
              onPress={() => open(id)}
            />
          ))}
          {folds && (
            <Button
              variant="quiet"
              size="small"
              icon={expanded ? 'chevron-up' : 'chevron-down'}
              title={expanded ? t('fewer') : t('more', { total: rows.length - SHOWN_AT_FIRST })}
              aria-expanded={expanded}
              onPress={() => setExpanded(!expanded)}
            />
          )}
        </Menu>
      )}
    </>
  );
};

export default Advisories;
