import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useLargeText } from '../../hooks/useLayout';
import { useNow } from '../../hooks/useNow';
import { Callout, ChoiceChip, Column, PickerField, Row, Text } from '../ui';
import { hasLeadPassed } from './formValues';
import { LEAD_CHOICES, leadLabel } from './leadTimes';

const styles = StyleSheet.create({
  field: { flexGrow: 1, flexBasis: 140 },
  wholeRow: { flexBasis: '100%' },
});

const WhenFields = () => {
  const { t } = useTranslation('reminders');
  const { values, errors, setFieldValue } = useFormikContext();
  const now = useNow();
  const large = useLargeText();
  return (
    <>
      <Column gap="xs">
        <Row gap="md" wrap>
          {['date', 'time'].map((mode) => (
            <PickerField
              key={mode}
              mode={mode}
              label={t(`form.${mode}`)}
              value={values[mode]}
              onChange={(value) => setFieldValue(mode, value)}
              style={[styles.field, large && styles.wholeRow]}
            />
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
