import { useTranslation } from 'react-i18next';

import { answerFileOf, shareAnswerFile } from '../../hooks/useFiles';
import { useToday } from '../../hooks/useNextStep';
import { useRequest } from '../../hooks/useRequests';
import { Notice, QueryView } from '../common';
import { Callout } from '../ui';
import DocumentViewer from './DocumentViewer';
import Viewer from './Viewer';

/** A file that a supplier sent. Once accepted it is a document, and shows as one. */
const AnswerFileViewer = ({ requestId, fileKey }) => {
  const { t } = useTranslation('viewer');
  const query = useRequest(requestId);
  const today = useToday();
  const { data: request, dataUpdatedAt: confirmedAt } = query;
  const file = answerFileOf(request, fileKey);
  if (!file) {
    return (
      <Viewer>
        <QueryView query={query}>
          {() => <Notice icon="file-cancel-outline" tone="neutral" title={t('notInAnswer')} />}
        </QueryView>
      </Viewer>
    );
  }
  if (file.documentId) return <DocumentViewer skuId={request.skuId} documentId={file.documentId} />;

  const { status } = request.answer.review;
  return (
    <Viewer
      file={file}
      title={file.fileName}
      banner={
        status !== 'accepted' && <Callout tone="warning" title={t(`share:warnings.${status}`)} />
      }
      onShare={(how) => shareAnswerFile(file, { request, confirmedAt, today, how })}
    />
  );
};

export default AnswerFileViewer;
