import { act, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';

import PdfView from './PdfView';

it('zooms back out after a pinch, which the native view does without its prop', () => {
  const view = createRef();
  render(<PdfView ref={view} uri="file:///a.pdf" firstPage={1} />);
  const pdf = () => screen.UNSAFE_getByType('Pdf').props;
  const before = pdf().scale;
  pdf().onScaleChanged(1.4);
  act(() => view.current.zoom(-1));
  expect(pdf().scale).not.toBe(before);
  expect(pdf().scale).toBeCloseTo(1);
});
