import { vendorUrl } from './vendorUrl.web';

const asset = (path) => vendorUrl(`pdfjs/${path}`);
const load = (path) => import(/* @metro-ignore */ asset(path));

function addStyles() {
  const link = Object.assign(document.createElement('link'), {
    rel: 'stylesheet',
    href: asset('pdf_viewer.css'),
  });
  document.head.append(link);
  return new Promise((onload, onerror) => Object.assign(link, { onload, onerror }));
}

async function start() {
  const [pdfjs] = await Promise.all([load('pdf.min.mjs'), addStyles()]);
  pdfjs.GlobalWorkerOptions.workerSrc = asset('pdf.worker.min.mjs');
  // The viewer's module finds the core on `globalThis`, so it must load second.
  return { pdfjs, worker: new pdfjs.PDFWorker(), ...(await load('pdf_viewer.mjs')) };
}

let engine;

/** pdf.js, fetched when the first PDF is opened. One worker serves every later one. */
export function loadPdfEngine() {
  engine ??= start().catch((error) => {
    engine = undefined;
    throw error;
  });
  return engine;
}

export const ICONS_URL = asset('images/');

export const DOCUMENT_OPTIONS = {
  isEvalSupported: false,
  // The viewer otherwise sizes every page as soon as the first is drawn, which delays showing it.
  disableAutoFetch: true,
  cMapUrl: asset('cmaps/'),
  iccUrl: asset('iccs/'),
  standardFontDataUrl: asset('standard_fonts/'),
  wasmUrl: asset('wasm/'),
};
