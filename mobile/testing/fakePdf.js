// Stands in for react-native-pdf, with the habits of RNPDFPdfView.mm and PdfView.java.
const { Component } = require('react');
const { Platform } = require('react-native');

const ios = Platform.OS === 'ios';
const nativeProps = ({ source, page = 1, scale = 1, password, style }) =>
  JSON.stringify([source, page, scale, password, style]);

/** The phone's side: the open `view`, the `width` that it has, and how often it has read the file. */
const pdfSystem = { view: null, width: 400, loads: 0, pageCount: 117 };

class Pdf extends Component {
  componentDidMount() {
    pdfSystem.view = this;
    this.firstWidth = pdfSystem.width;
    this.target = this.props.page ?? 1;
    this.namedAPage = this.target !== 1;
    this.load();
  }

  // Both read the file again for any native prop. iOS compares its path by pointer.
  componentDidUpdate(before) {
    if (nativeProps(before) === nativeProps(this.props)) return;
    const changed = this.props.page !== before.page;
    this.target = ios || changed ? (this.props.page ?? 1) : this.page;
    this.load();
  }

  async load() {
    pdfSystem.loads += 1;
    this.zoom = this.props.scale ?? 1;
    await null;
    if (ios) this.scrollTo(1);
    this.scrollTo(this.target);
    this.props.onLoadComplete(pdfSystem.pageCount);
  }

  setPage(page) {
    this.target = page;
    this.scrollTo(page);
  }

  scrollTo(page) {
    this.page = page;
    this.props.onPageChanged(page, pdfSystem.pageCount);
  }

  /** Android reports the page's width against the one that it first drew. */
  pinchTo(zoom) {
    this.zoom = zoom;
    this.props.onScaleChanged?.(ios ? zoom : (zoom * pdfSystem.width) / this.firstWidth);
  }

  /** iOS applies the props that it was made with again. */
  resize(width) {
    pdfSystem.width = width;
    if (!ios) this.pinchTo(this.zoom);
    else if (this.namedAPage) this.scrollTo(this.target);
  }

  render = () => null;
}

module.exports = { __esModule: true, default: Pdf, pdfSystem };
