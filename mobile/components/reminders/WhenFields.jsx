import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';

import { useLargeText } from '../../hooks/useLayout';
import { useNow } from '../../hooks/useNow';
import DateTimeInput from '../../services/device/DateTimeInput';
import { makeStyles, scaleText } from '../../styles';
import { Callout, ChoiceChip, Column, Row, Text } from '../ui';
import { hasLeadPassed } from './formValues';
import { LEAD_CHOICES, leadLabel } from './leadTimes';

const useStyles = makeStyles(({ colors, radius, space, type }) => ({
  field: { flexGrow: 1, flexBasis: 140 },
  wholeRow: { flexBasis: '100%' },
  box: {
    minHeight: 50,
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  text: { ...type.lead, color: colors.text },
}));

const WhenFields = () => {
  const { t } = useTranslation('reminders');
  const styles = useStyles();
  const { values, errors, setFieldValue } = useFormikContext();
  const now = useNow();
  const large = useLargeText();
  return (
    <>
      <Column gap="xs">
        <Row gap="md" wrap>
          {['date', 'time'].map((mode) => (
            <Column key={mode} gap="xs" style={[styles.field, large && styles.wholeRow]}>
              <Text variant="label" color="brand" aria-hidden>
                {t(`form.${mode}`)}
              </Text>
              <DateTimeInput
                mode={mode}
                label={t(`form.${mode}`)}
                value={values[mode]}
                onChange={(value) => setFieldValue(mode, value)}
                style={styles.box}
                textStyle={scaleText(styles.text)}
              />
            </Column>
          ))}
        </Row>
        {errors.time ? (
          <Text role="alert" color="danger">
            {errors.time}
          </Text>
        ) : null}
      </Column>
      <Column gap="sm">
        <Text variant="label" color="brand">
          {t('form.lead')}
        </Text>
        <Row wrap role="radiogroup" aria-label={t('form.lead')}>
          {[...new Set([...LEAD_CHOICES, values.leadMinutes])].map((minutes) => (
            <ChoiceChip
              key={minutes}
              role="radio"
              title={leadLabel(t, minutes)}
              selected={minutes === values.leadMinutes}
              onPress={() => setFieldValue('leadMinutes', minutes)}
            />
          ))}
        </Row>
        {values.leadMinutes > 0 &&
          (hasLeadPassed(values, now) ? (
            <Callout tone="warning" message={t('form.leadPassed')} />
          ) : (
            <Text color="secondary">{t('form.leadHint')}</Text>
          ))}
      </Column>
    </>
  );
};

export default WhenFields;
