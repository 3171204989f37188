import { StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';

import { MAX_ZOOM } from './zoom';

const FIT_WIDTH = 0;

const styles = StyleSheet.create({ pages: { flex: 1, backgroundColor: 'transparent' } });

/** The library's view, with what both phones' `PdfView` have in common. */
const PdfPages = ({ uri, onError, ...props }) => (
  <Pdf
    source={{ uri }}
    maxScale={MAX_ZOOM}
    fitPolicy={FIT_WIDTH}
    trustAllCerts={false}
    renderActivityIndicator={() => null}
    onError={(error) =>
      onError(/^Password required/.test(error.message) ? 'password' : 'unreadable')
    }
    style={styles.pages}
    {...props}
  />
);

export default PdfPages;
