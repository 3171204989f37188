import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform } from 'react-native';

import { pdfSystem } from '../../testing/fakePdf';
import PdfView from './PdfView';

jest.mock('react-native-pdf', () => require('../../testing/fakePdf'));

const ios = Platform.OS === 'ios';
const view = createRef();
let pageShown;

const frame = () => screen.getByTestId('pdf-frame');
const zoom = (direction) => act(async () => view.current.zoom(direction));

/** How many times as wide as the screen a page is. */
const magnification = () =>
  pdfSystem.view.zoom * (parseFloat(frame().props.contentContainerStyle?.width ?? 100) / 100);

const layOut = (width) =>
  act(async () => {
    pdfSystem.view.resize(width);
    fireEvent(frame(), 'layout', { nativeEvent: { layout: { width } } });
  });

beforeEach(async () => {
  Object.assign(pdfSystem, { width: 400, loads: 0 });
  const onPage = (page) => (pageShown = page);
  render(
    <PdfView ref={view} uri="file:///a.pdf" firstPage={40} onLoad={() => {}} onPage={onPage} />,
  );
  await act(async () => {});
  await layOut(400);
});

it('opens at the remembered page, and stays at the one being read when the phone turns', async () => {
  expect([pdfSystem.view.page, pageShown]).toEqual([40, 40]);
  pdfSystem.view.scrollTo(55);
  await layOut(900);
  expect([pdfSystem.view.page, pageShown]).toEqual([55, 55]);
});

it('zooms by one step after the phone has turned', async () => {
  await layOut(900);
  await zoom(1);
  expect(magnification()).toBe(1.5);
});

it('keeps its page through a zoom, and on iOS does not read the file again', async () => {
  pdfSystem.view.scrollTo(55);
  await zoom(1);
  await zoom(-1);
  expect([pdfSystem.view.page, magnification()]).toEqual([55, 1]);
  if (ios) expect(pdfSystem.loads).toBe(1);
});

if (!ios) {
  it('zooms back out after a pinch, which the native view does without its prop', async () => {
    pdfSystem.view.pinchTo(1.4);
    await zoom(-1);
    expect(magnification()).toBeCloseTo(1);
  });
}
