import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, Column, Input, Text } from '../ui';

/**
 * A keyboard scanner types faster than React renders and ends with Enter. So the field is left
 * uncontrolled, and what was sent stays selected: it can be corrected, or the next label replaces it.
 */
const ManualEntry = ({ autoFocus, busy, onSubmit }) => {
  const { t } = useTranslation('scanner');
  const field = useRef(null);
  const typed = useRef('');
  const [empty, setEmpty] = useState(false);

  const submit = (text) => {
    setEmpty(!text.trim());
    if (!text.trim()) return;
    // A browser's field and a phone's have different ways to select.
    if (field.current.select) field.current.select();
    else field.current.setSelection(0, text.length);
    onSubmit(text);
  };

  return (
    <Card>
      <Column gap="xs">
        <Text variant="label" color="brand" aria-hidden>
          {t('manual.label')}
        </Text>
        <Input
          ref={field}
          label={t('manual.label')}
          icon="barcode"
          invalid={empty}
          autoFocus={autoFocus}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="search"
          submitBehavior="submit"
          blurOnSubmit={false}
          onChangeText={(text) => (typed.current = text)}
          onSubmitEditing={({ nativeEvent }) => submit(nativeEvent.text)}
        />
        <Text role={empty ? 'alert' : undefined} color={empty ? 'danger' : 'secondary'}>
          {t(empty ? 'manual.empty' : 'manual.hint')}
        </Text>
      </Column>
      <Button title={t('manual.action')} busy={busy} onPress={() => submit(typed.current)} />
    </Card>
  );
};

export default ManualEntry;
