import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useShareStore } from '../../stores/share';
import { Button, Callout, Column, Dialog, Text } from '../ui';
import DownloadMeter from '../viewer/DownloadMeter';

const Option = ({ title, hint, primary, onPress }) => (
  <Column gap="xs">
    <Button variant={primary ? 'primary' : 'secondary'} title={title} onPress={onPress} />
    {hint ? (
      <Text variant="caption" color="secondary" center>
        {hint}
      </Text>
    ) : null}
  </Column>
);

/** The one dialog that a share uses for its questions and its progress. */
const ShareHost = () => {
  const { t } = useTranslation();
  const { step, visible, onHidden } = useShareStore();
  // A share doesn't outlive the workspace that it began in.
  useEffect(() => () => useShareStore.getState().step?.cancel(), []);
  if (!step) return null;

  const { icon, tone, title, fileName, notes = [], options = [], progress, choose, cancel } = step;
  return (
    <Dialog
      visible={visible}
      icon={icon ?? 'share-variant-outline'}
      tone={tone}
      title={title}
      message={fileName}
      onClose={cancel}
      onHidden={onHidden ?? undefined}
    >
      {progress && <DownloadMeter label={title} {...progress} />}
      {notes.length > 0 && (
        <Column gap="sm">
          {notes.map(({ name, ...note }) => (
            <Callout key={name} {...note} />
          ))}
        </Column>
      )}
      <Column>
        {options.map(({ value, ...option }, index) => (
          <Option
            key={option.title}
            {...option}
            primary={index === 0}
            onPress={() => choose(value)}
          />
        ))}
        <Button
          variant="quiet"
          title={t(progress || options.length ? 'cancel' : 'close')}
          onPress={cancel}
        />
      </Column>
    </Dialog>
  );
};

export default ShareHost;
