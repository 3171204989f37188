import { useLocalSearchParams } from 'expo-router';

import DocumentViewer from '../components/viewer/DocumentViewer';
import Viewer from '../components/viewer/Viewer';
import { shareFile } from '../hooks/useFiles';

const ViewerRoute = () => {
  const {
    sku,
    document,
    file: fileKey,
    bytes,
    mime,
    fileName = '',
    title,
  } = useLocalSearchParams();
  if (document) return <DocumentViewer skuId={sku} documentId={document} />;

  const file = { fileKey, bytes: Number(bytes) || undefined, mime, fileName };
  return <Viewer file={file} title={title} onShare={() => shareFile(file)} />;
};

export default ViewerRoute;
