import { useField } from 'formik';
import { useTranslation } from 'react-i18next';

import Input from './Input';
import { Column, Row } from './Layout';
import Text from './Text';

/**
 * A Formik field with its label, hint and error. `limit` adds a counter; it doesn't cut off what
 * is typed or pasted, so the form's schema must hold the same limit.
 */
const TextField = ({ name, label, hint, limit, style, ...props }) => {
  const { t } = useTranslation();
  const [{ value }, { touched, error }, { setValue, setTouched }] = useField(name);
  const over = value.length > limit;
  const problem = touched || over ? error : undefined;
  return (
    <Column gap="xs" style={style}>
      <Text variant="label" color="brand" aria-hidden>
        {label}
      </Text>
      <Input
        label={label}
        value={value}
        invalid={Boolean(problem)}
        onChangeText={(text) => setValue(text)}
        // An empty field is left alone until the form is sent, so nothing moves under a tap.
        onBlur={() => value && setTouched(true)}
        {...props}
      />
      {problem || hint || limit ? (
        <Row style={{ alignItems: 'flex-start' }}>
          <Text
            role={problem ? 'alert' : undefined}
            color={problem ? 'danger' : 'secondary'}
            style={{ flex: 1 }}
          >
            {problem ?? hint}
          </Text>
          {limit ? (
            <Text color={over ? 'danger' : 'secondary'}>
              {t('counter', { used: value.length, max: limit })}
            </Text>
          ) : null}
        </Row>
      ) : null}
    </Column>
  );
};

export default TextField;
