import { useImperativeHandle, useRef, useState } from 'react';
import { ScrollView } from 'react-native';

import PdfPages from './PdfPages';
import { stepZoom } from './zoom';

/**
 * On iOS the library reloads the file when any prop changes, and applies its first props again at
 * each change of size. So its props never change and name no page: a command turns the page, and
 * the buttons zoom by widening the view, whose pages then fit the new width.
 */
const PdfView = ({ ref, firstPage, background, onLoad, onPage, ...props }) => {
  const pdf = useRef(null);
  const loaded = useRef(false);
  const [zoom, setZoom] = useState(1);

  useImperativeHandle(ref, () => ({
    goToPage: (page) => pdf.current.setPage(page),
    zoom: (direction) => setZoom((present) => stepZoom(present, direction)),
  }));

  function handleLoad(pageCount) {
    const opening = !loaded.current;
    loaded.current = true;
    if (opening && firstPage > 1) pdf.current.setPage(Math.min(firstPage, pageCount));
    onLoad(pageCount);
  }

  return (
    <ScrollView
      testID="pdf-frame"
      horizontal
      bounces={false}
      scrollEnabled={zoom > 1}
      style={{ flex: 1, backgroundColor: background }}
      contentContainerStyle={{ width: `${zoom * 100}%` }}
    >
      <PdfPages
        {...props}
        ref={pdf}
        onLoadComplete={handleLoad}
        onPageChanged={(page) => loaded.current && onPage(page)}
      />
    </ScrollView>
  );
};

export default PdfView;
