import { useImperativeHandle, useRef, useState } from 'react';
import { View } from 'react-native';

import PdfPages from './PdfPages';
import { stepZoom } from './zoom';

const UNSEEN = 0.001;

/**
 * A PDF's pages. `onError` gets "password" or "unreadable". The ref has `goToPage(page)` and
 * `zoom(1 or -1)`. Links in the document lead nowhere. This is Android's.
 */
const PdfView = ({ ref, firstPage, background, onLoad, onPage, ...props }) => {
  const pdf = useRef(null);
  const seen = useRef({ page: firstPage, scale: 1, width: null });
  // Android reloads the file whenever a native prop changes, so these follow the buttons only.
  const [asked, setAsked] = useState({ page: firstPage, scale: 1, view: 0 });

  useImperativeHandle(ref, () => ({
    goToPage: (page) => pdf.current.setPage(page),
    zoom(direction) {
      const scale = stepZoom(seen.current.scale, direction);
      // After a pinch the prop may already hold this value, and an unchanged prop does nothing.
      const stuck = scale === asked.scale && scale !== seen.current.scale;
      seen.current.scale = scale;
      setAsked({ ...asked, page: seen.current.page, scale: stuck ? scale + UNSEEN : scale });
    },
  }));

  // The view counts its zoom from the width that it first had, so a new width needs a new view.
  function handleLayout({ nativeEvent: { layout } }) {
    const { page, width } = seen.current;
    seen.current.width = layout.width;
    if (width === null || width === layout.width) return;
    seen.current.scale = 1;
    setAsked({ page, scale: 1, view: asked.view + 1 });
  }

  function handlePage(page) {
    seen.current.page = page;
    onPage(page);
  }

  return (
    <View
      testID="pdf-frame"
      style={{ flex: 1, backgroundColor: background }}
      onLayout={handleLayout}
    >
      <PdfPages
        {...props}
        key={asked.view}
        ref={pdf}
        page={asked.page}
        scale={asked.scale}
        onLoadComplete={(pageCount) => onLoad(pageCount)}
        onPageChanged={handlePage}
        onScaleChanged={(scale) => (seen.current.scale = scale)}
      />
    </View>
  );
};

export default PdfView;
