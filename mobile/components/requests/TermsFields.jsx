import { addDays } from '@packaging-tracker/rules/calendar';
import { DUE_DAYS, isDueDate } from '@packaging-tracker/rules/requests/due';
import { REQUEST_LIMITS } from '@packaging-tracker/rules/requests/limits';
import { useField } from 'formik';
import { useTranslation } from 'react-i18next';
import { mixed, string } from 'yup';

import { useToday } from '../../hooks/useNextStep';
import { PickerField, Text, TextField } from '../ui';

const max = REQUEST_LIMITS.messageLength;

// Formik would take the empty text of a half-typed date for no choice at all.
const UNFINISHED = 'unfinished';

/** `dueOn` stays undefined until it is chosen, and the server then takes the usual time. */
export const NO_TERMS = { dueOn: undefined, message: '' };

export const termsSchema = (t, today) => ({
  dueOn: mixed().test(
    'range',
    t('requests:form.dueRange', DUE_DAYS),
    (dueOn) => dueOn === undefined || (dueOn !== UNFINISHED && isDueDate(dueOn, today)),
  ),
  message: string().max(max, t('requests:form.messageTooLong', { max })),
});

/** What a request and a campaign share: the due date and the message. */
const TermsFields = () => {
  const { t } = useTranslation('requests');
  const usual = addDays(useToday(), DUE_DAYS.usual);
  const [{ value }, { error }, { setValue }] = useField('dueOn');
  return (
    <>
      <PickerField
        mode="date"
        label={t('form.dueOn')}
        value={value === UNFINISHED ? '' : (value ?? usual)}
        onChange={(day) => setValue(day || UNFINISHED)}
      >
        <Text role={error ? 'alert' : undefined} color={error ? 'danger' : 'secondary'}>
          {error ?? t('form.dueHint')}
        </Text>
      </PickerField>
      <TextField
        name="message"
        label={t('form.message')}
        hint={t('form.messageHint')}
        limit={max}
        multiline
      />
    </>
  );
};

export default TermsFields;
