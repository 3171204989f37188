import { render, screen } from '@testing-library/react-native';

import LessonText from './LessonText';

it('draws a lesson with its emphasis, lists and headings', () => {
  const markdown = 'At most **100 mg/kg**:\n\n- lead\n- cadmium\n\n### Worked example\n\nA cap.';
  render(<LessonText markdown={markdown} />);
  expect(screen.getByText('100 mg/kg')).toHaveStyle({ fontWeight: 'bold' });
  expect(screen.getByText('cadmium')).toBeVisible();
  expect(screen.getByRole('heading')).toHaveTextContent('Worked example');
});
