import { storage } from '../services/device/storage';
import { DEADLINES, WIDGET_TEXTS } from '../testing/deadlines';
import { system } from '../testing/fakeWidgets';
import { refreshWidgets, startLiveActivity } from './index.ios';
import names from './names.json';

// The extension's own runtime, put together as expo-widgets bundles it.
beforeAll(() =>
  jest.isolateModules(() => {
    const stub = (name) => () =>
      jest.requireActual(`../../node_modules/expo-widgets/bundle/${name}`);
    jest.doMock('expo', stub('expo-module-stub'));
    jest.doMock('react', stub('react-stub'));
    jest.doMock('react/jsx-runtime', stub('jsx-runtime-stub'));
    jest.doMock('react/jsx-dev-runtime', stub('jsx-runtime-stub'));
    jest.dontMock('@expo/ui/swift-ui').dontMock('@expo/ui/swift-ui/modifiers');
    stub('index')();
  }),
);

function draw(name, props, environment = {}) {
  // As on the phone, the layout is a string that sees none of the app's modules.
  globalThis.__expoWidgetLayout = new Function(`return (${system.layouts[name]})`)();
  return globalThis.__expoWidgetRender(JSON.parse(JSON.stringify(props)), environment);
}

const textsIn = ({ props }) =>
  props.text ? [props.text] : [props.children ?? []].flat().flatMap(textsIn);

function widgetAt(instant, widgetFamily) {
  const { props } = system.timeline.findLast(({ date }) => date <= new Date(instant));
  return textsIn(draw(names.widget, props, { widgetFamily, colorScheme: 'dark' }));
}

const openAppAt = (instant, deadlines = DEADLINES) => {
  jest.setSystemTime(new Date(instant));
  return refreshWidgets(deadlines);
};

let atFirstLaunch;
beforeAll(() => {
  atFirstLaunch = system.timeline;
});

beforeEach(async () => {
  jest.useFakeTimers();
  system.reset();
  await storage.removeWhere(() => true);
  await openAppAt('2027-01-06T12:00:00Z');
});

test.each(WIDGET_TEXTS)(
  'at %s, with the app closed, the widgets show the next date',
  (at, texts) => {
    expect(widgetAt(at, 'systemSmall')).toEqual(texts);
    expect(widgetAt(at, 'systemMedium')).toEqual(texts);
    expect(widgetAt(at, 'accessoryRectangular')).toEqual(texts.slice(1));
    expect(widgetAt(at, 'accessoryInline')).toEqual([expect.stringContaining(texts[2])]);
  },
);

test('with no props, as in the system’s placeholder, it draws an icon', () => {
  expect(draw(names.widget, {}, { widgetFamily: 'systemSmall' }).type).toBe('ImageView');
});

test('before the first sign-in, it says to open the app', () => {
  system.timeline = atFirstLaunch;
  expect(widgetAt('2100-01-01', 'systemSmall')).toContain('Open the app to see it');
});

test('the live activity starts on request, follows the list, and outlasts an opening', async () => {
  expect(system.activities).toEqual([]);
  await startLiveActivity(DEADLINES);
  const shown = () => draw(names.activity, system.activities[0].props);
  expect(textsIn(shown().banner)).toEqual(WIDGET_TEXTS[0][1]);
  expect(textsIn(shown().compactTrailing)).toEqual(['12 Feb']);

  await openAppAt('2027-01-06T13:00:00Z', [{ date: '2027-03-01', title: 'A new date' }]);
  expect(system.activities).toHaveLength(1);
  expect(textsIn(shown().expandedBottom).slice(1)).toEqual(['1 Mar 2027', 'A new date']);
  expect(widgetAt('2027-01-06T13:00:00Z', 'accessoryInline')).toEqual(['1 Mar 2027: A new date']);
});

test('it starts by itself in the last day before a date, and again once it has ended', async () => {
  await openAppAt('2027-02-10T22:59:00Z');
  expect(system.activities).toHaveLength(0);
  await Promise.all([openAppAt('2027-02-11T07:00:00Z'), refreshWidgets(DEADLINES)]);
  await openAppAt('2027-02-11T14:59:00Z');
  expect(system.activities).toHaveLength(1);
  await openAppAt('2027-02-11T15:00:00Z');
  expect(system.activities).toHaveLength(2);
});

test('with live activities off, a request fails and the widget is still fed', async () => {
  system.reset();
  system.activitiesEnabled = false;
  await expect(startLiveActivity(DEADLINES)).rejects.toThrow();
  await openAppAt('2027-02-11T07:00:00Z').catch(() => {});
  expect(widgetAt('2027-02-11T07:00:00Z', 'systemSmall')).toEqual(WIDGET_TEXTS[0][1]);
});
