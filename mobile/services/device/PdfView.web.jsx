import { useEffect, useImperativeHandle, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DOCUMENT_OPTIONS, ICONS_URL, loadPdfEngine } from './pdfEngine.web';
import { findExtras } from './pdfExtras.web';
import { limitZoom, stepZoom } from './zoom';

const REDRAW_AFTER_PINCH_MS = 300;

/** pdf.js's viewer draws only the pages in sight. It gets no scripting, forms or outside links. */
function createViewer({ pdfjs, EventBus, PDFLinkService, PDFViewer }, container, signal) {
  const eventBus = new EventBus();
  const linkService = new PDFLinkService({ eventBus });
  linkService.externalLinkEnabled = false;
  const viewer = new PDFViewer({
    container,
    eventBus,
    linkService,
    abortSignal: signal,
    annotationMode: pdfjs.AnnotationMode.ENABLE,
    annotationEditorMode: pdfjs.AnnotationEditorType.DISABLE,
    imageResourcesPath: ICONS_URL,
    enableAutoLinking: false,
    removePageBorders: true,
  });
  linkService.setViewer(viewer);
  return viewer;
}

/** Keeps a page as wide as the view times the zoom, through pinches and resizes. */
function controlZoom({ pdfjs }, viewer, signal) {
  let zoom = 1;
  const setZoom = (next, options) => {
    viewer.updateScale({ scaleFactor: next / zoom, ...options });
    zoom = next;
  };
  const fit = () => {
    if (!viewer.container.clientWidth) return;
    viewer.currentScaleValue = 'page-width';
    viewer.updateScale({ scaleFactor: zoom });
  };
  const resizes = new ResizeObserver(fit);
  resizes.observe(viewer.container.parentElement);
  signal.addEventListener('abort', () => resizes.disconnect());
  new pdfjs.TouchManager({
    container: viewer.container,
    signal,
    onPinching: (origin, before, after) =>
      setZoom(limitZoom((zoom * after) / before), { origin, drawingDelay: REDRAW_AFTER_PINCH_MS }),
  });
  fit();
  return (direction) => setZoom(stepZoom(zoom, direction));
}

/** Opens the PDF in `container`, and gives its controls. `signal` closes it. */
async function show(container, { uri, password, signal, latest }) {
  const [engine, data] = await Promise.all([
    loadPdfEngine(),
    fetch(uri).then((reply) => reply.arrayBuffer()),
  ]);
  signal.throwIfAborted();
  const viewer = createViewer(engine, container, signal);
  const { pdfjs, worker } = engine;
  const loading = pdfjs.getDocument({ ...DOCUMENT_OPTIONS, data, password, worker });
  signal.addEventListener('abort', () => {
    viewer.setDocument(null);
    loading.destroy();
  });
  const pdf = await loading.promise;
  const next = (name) =>
    new Promise((resolve) => viewer.eventBus.on(name, resolve, { signal, once: true }));
  const [laidOut, drawn] = [next('pagesinit'), next('pagerendered')];
  viewer.setDocument(pdf);
  viewer.linkService.setDocument(pdf);

  await laidOut;
  const zoom = controlZoom(engine, viewer, signal);
  const goToPage = (page) => (viewer.currentPageNumber = page);
  goToPage(Math.min(latest.current.firstPage, pdf.numPages));
  viewer.eventBus.on('pagechanging', ({ pageNumber }) => latest.current.onPage(pageNumber), {
    signal,
  });
  const { error } = await drawn;
  if (error) throw error;
  latest.current.onLoad(pdf.numPages);
  // The pages read without these, so a failure to find them is no failure of the view.
  findExtras(pdf).then(
    (extras) => signal.aborted || latest.current.onExtras(extras),
    () => {},
  );
  return { goToPage, zoom };
}

const PdfView = ({ ref, uri, password, background, ...props }) => {
  const { t } = useTranslation();
  const container = useRef(null);
  const controls = useRef(null);
  const latest = useRef(props);
  useEffect(() => void (latest.current = props));

  useImperativeHandle(ref, () => ({
    goToPage: (page) => controls.current.goToPage(page),
    zoom: (direction) => controls.current.zoom(direction),
  }));

  useEffect(() => {
    const closing = new AbortController();
    const { signal } = closing;
    show(container.current, { uri, password, signal, latest }).then(
      (given) => (controls.current = given),
      (error) => {
        const problem = error.name === 'PasswordException' ? 'password' : 'unreadable';
        if (!signal.aborted) latest.current.onError(problem);
      },
    );
    return () => closing.abort();
  }, [uri, password]);

  return (
    <View style={[styles.frame, { backgroundColor: background }]}>
      <div
        ref={container}
        role="document"
        aria-label={t('viewer:pages')}
        tabIndex={0}
        style={scroller}
      >
        <div className="pdfViewer" />
      </div>
    </View>
  );
};

const styles = StyleSheet.create({ frame: { flex: 1 } });
const scroller = { position: 'absolute', inset: 0, overflow: 'auto', touchAction: 'pan-x pan-y' };

export default PdfView;
