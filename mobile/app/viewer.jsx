import { useLocalSearchParams } from 'expo-router';

import AnswerFileViewer from '../components/viewer/AnswerFileViewer';
import DocumentViewer from '../components/viewer/DocumentViewer';
import Viewer from '../components/viewer/Viewer';
import { shareFile } from '../hooks/useFiles';

const ViewerRoute = () => {
  const { sku, document, request, file: fileKey, ...about } = useLocalSearchParams();
  if (document) return <DocumentViewer skuId={sku} documentId={document} />;
  if (request) return <AnswerFileViewer requestId={request} fileKey={fileKey} />;

  const { bytes, mime, fileName = '', title } = about;
  const file = { fileKey, bytes: Number(bytes) || undefined, mime, fileName };
  return <Viewer file={file} title={title} onShare={(how) => shareFile(file, how)} />;
};

export default ViewerRoute;
