import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import { Button, Menu, MenuRow, Sheet, Text } from '../ui';
import OpenElsewhere from './OpenElsewhere';

/** What a PDF holds beside its pages. Both go with the file when it is shared. */
const PdfExtras = ({ notes, attachments, onGoToPage }) => {
  const { t } = useTranslation('viewer');
  const format = useFormat();
  const [open, setOpen] = useState(false);
  const counts = [
    notes.length > 0 && t('extras.notes', { count: notes.length }),
    attachments.length > 0 && t('extras.attachments', { count: attachments.length }),
  ].filter(Boolean);
  if (counts.length === 0) return null;

  const title = counts.join(' · ');
  const goTo = (page) => {
    setOpen(false);
    onGoToPage(page);
  };
  return (
    <>
      <Button
        variant="quiet"
        size="small"
        icon={attachments.length > 0 ? 'paperclip' : 'comment-text-outline'}
        title={title}
        onPress={() => setOpen(true)}
      />
      <Sheet title={title} visible={open} onClose={() => setOpen(false)}>
        <Text color="secondary">{t('extras.travel')}</Text>
        {attachments.length > 0 && (
          <>
            <Menu>
              {attachments.map(({ name, bytes }, index) => (
                <MenuRow key={index} icon="paperclip" title={name} subtitle={format.bytes(bytes)} />
              ))}
            </Menu>
            <OpenElsewhere variant="secondary" icon="open-in-new" onBefore={() => setOpen(false)} />
          </>
        )}
        {notes.length > 0 && (
          <Menu>
            {notes.map(({ page, author, text }, index) => (
              <MenuRow
                key={index}
                icon="comment-text-outline"
                tone="warning"
                title={text}
                titleVariant="body"
                subtitle={[t('extras.page', { page }), author].filter(Boolean).join(' · ')}
                onPress={() => goTo(page)}
              />
            ))}
          </Menu>
        )}
      </Sheet>
    </>
  );
};

export default PdfExtras;
