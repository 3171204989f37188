import { fireEvent, render, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';

import { usePermissionStore } from '../../stores/notificationPermission';
import ExactAlarmNote from './ExactAlarmNote';

it.each([33, 34])('leads to the exact-alarm setting from Android 14 only (level %i)', (level) => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(level);
  const sendIntent = jest.spyOn(Linking, 'sendIntent').mockClear().mockResolvedValue();
  usePermissionStore.setState({ permission: 'granted' });
  render(<ExactAlarmNote />);
  screen.queryAllByRole('button').forEach((link) => fireEvent.press(link));
  const offered = Platform.OS === 'android' && level === 34;
  expect(sendIntent.mock.calls).toEqual(
    offered ? [['android.settings.REQUEST_SCHEDULE_EXACT_ALARM']] : [],
  );
});
