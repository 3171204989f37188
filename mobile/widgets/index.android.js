import { registerWidgetTaskHandler, requestWidgetUpdate } from 'react-native-android-widget';

import { storage } from '../services/device/storage';
import { androidLayout } from './androidLayout';
import names from './names.json';
import { buildTimeline, propsAt, waitingProps } from './timeline';

const TIMELINE_KEY = 'widget-timeline';

async function currentLayout() {
  const timeline = await storage.get(TIMELINE_KEY);
  return androidLayout(timeline ? propsAt(timeline, Date.now()) : waitingProps());
}

// Android runs this with no screen, every 30 minutes, which is how the date rolls over.
registerWidgetTaskHandler(async ({ renderWidget }) => renderWidget(await currentLayout()));

export async function refreshWidgets(deadlines) {
  await storage.set(TIMELINE_KEY, buildTimeline(deadlines, Date.now()));
  await requestWidgetUpdate({ widgetName: names.widget, renderWidget: currentLayout });
}

export const startLiveActivity = null;
