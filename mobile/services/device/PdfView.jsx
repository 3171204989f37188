import { useCallback, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';

import { MAX_ZOOM, stepZoom } from './zoom';

const FIT_WIDTH = 0;
const UNSEEN = 0.001;

/**
 * A PDF's pages. `onError` gets "password" or "unreadable". The ref has `goToPage(page)` and
 * `zoom(1 or -1)`. Links in the document lead nowhere.
 */
const PdfView = ({ ref, uri, password, firstPage, background, onLoad, onPage, onError }) => {
  const pdf = useRef(null);
  const seen = useRef({ page: firstPage, scale: 1 });
  // Android reloads the file whenever a native prop changes, so these follow the buttons only.
  const [asked, setAsked] = useState({ page: firstPage, scale: 1 });

  useImperativeHandle(ref, () => ({
    goToPage: (page) => pdf.current.setPage(page),
    zoom(direction) {
      const scale = stepZoom(seen.current.scale, direction);
      // After a pinch the prop may already hold this value, and an unchanged prop does nothing.
      const stuck = scale === asked.scale && scale !== seen.current.scale;
      seen.current.scale = scale;
      setAsked({ page: seen.current.page, scale: stuck ? scale + UNSEEN : scale });
    },
  }));

  const handlePage = useCallback(
    (page) => {
      seen.current.page = page;
      onPage(page);
    },
    [onPage],
  );

  return (
    <Pdf
      ref={pdf}
      source={{ uri }}
      password={password}
      page={asked.page}
      scale={asked.scale}
      maxScale={MAX_ZOOM}
      fitPolicy={FIT_WIDTH}
      trustAllCerts={false}
      renderActivityIndicator={() => null}
      onLoadComplete={(pageCount) => onLoad(pageCount)}
      onPageChanged={handlePage}
      onScaleChanged={(scale) => (seen.current.scale = scale)}
      onError={(error) =>
        onError(/^Password required/.test(error.message) ? 'password' : 'unreadable')
      }
      style={[styles.pages, { backgroundColor: background }]}
    />
  );
};

const styles = StyleSheet.create({ pages: { flex: 1 } });

export default PdfView;
