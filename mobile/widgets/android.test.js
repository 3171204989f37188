import { AppRegistry } from 'react-native';

import { storage } from '../services/device/storage';
import { DEADLINES, WIDGET_TEXTS } from '../testing/deadlines';

const mockLauncher = { drawn: null };
jest.mock('react-native-android-widget/lib/commonjs/AndroidWidget', () => ({
  AndroidWidget: {
    getWidgetInfo: async (widgetName) => [{ widgetName, widgetId: 1 }],
    drawWidgetById: (trees) => (mockLauncher.drawn = trees),
  },
}));

const registering = jest.spyOn(AppRegistry, 'registerHeadlessTask');
const { refreshWidgets } = require('./index.android');
const updateByItself = () => registering.mock.calls[0][1]()({ widgetAction: 'WIDGET_UPDATE' });

const textsIn = ({ props, children = [] }) =>
  props.text ? [props.text] : children.flatMap(textsIn);

async function feed(deadlines) {
  await refreshWidgets(deadlines);
  await jest.runAllTimersAsync();
}

beforeEach(async () => {
  jest.useFakeTimers({ now: Date.parse('2027-01-06T12:00:00Z') });
  await storage.removeWhere(() => true);
});

test.each(WIDGET_TEXTS)('at %s, with the app closed, it shows the next date', async (at, texts) => {
  await feed(DEADLINES);
  jest.setSystemTime(new Date(at));
  await updateByItself();
  expect(textsIn(mockLauncher.drawn.light)).toEqual(texts);
  expect(textsIn(mockLauncher.drawn.dark)).toEqual(texts);
});

test('it is redrawn when the list changes', async () => {
  await feed([{ date: '2027-03-01', title: 'A new date' }]);
  expect(textsIn(mockLauncher.drawn.light).slice(1)).toEqual(['1 Mar 2027', 'A new date']);
});

test('before the first sign-in, it says to open the app', async () => {
  await updateByItself();
  expect(textsIn(mockLauncher.drawn.light)).toContain('Open the app to see it');
});
