import { hasEnded } from '@packaging-tracker/rules/evidence/coverage';
import { useTranslation } from 'react-i18next';

import { openAnswerFile } from '../../hooks/useFiles';
import { useFormat } from '../../hooks/useFormat';
import { useToday } from '../../hooks/useNextStep';
import { StandingChip } from '../documents/Standing';
import { Callout, Menu, MenuRow } from '../ui';

/** An accepted file has the standing of the document that it became. */
const standingOf = (file, today) =>
  file.standing === 'current' && hasEnded(file, today) ? 'expired' : file.standing;

const AnswerFiles = ({ requestId, files }) => {
  const { t } = useTranslation('requests');
  const format = useFormat();
  const today = useToday();
  if (files.length === 0)
    return <Callout tone="neutral" icon="paperclip-off" message={t('answer.noFiles')} />;

  return (
    <Menu>
      {files.map((file) => {
        const standing = standingOf(file, today);
        return (
          <MenuRow
            key={file.id}
            icon={file.mime === 'application/pdf' ? 'file-document-outline' : 'file-image-outline'}
            title={file.fileName}
            subtitle={`${t('answer.evidence')} · ${format.bytes(file.bytes)}`}
            right={
              standing && standing !== 'current' ? <StandingChip standing={standing} /> : undefined
            }
            onPress={standing === 'withdrawn' ? undefined : () => openAnswerFile(requestId, file)}
          />
        );
      })}
    </Menu>
  );
};

export default AnswerFiles;
