// Stands in for expo-widgets, whose native half exists on iOS only.
const blank = () => ({ timeline: [], activities: [], activitiesEnabled: true });

/** The phone's side. Like the real list, `activities` keeps those that have ended. */
const system = { ...blank(), layouts: {}, reset: () => Object.assign(system, blank()) };

const holdsNull = (value) =>
  value == null || (typeof value === 'object' && Object.values(value).some(holdsNull));

module.exports = {
  system,
  createWidget(name, layout) {
    system.layouts[name] = layout;
    function updateTimeline(entries) {
      if (holdsNull(entries)) throw new Error('A property list cannot hold null');
      system.timeline = entries;
    }
    return {
      updateTimeline,
      updateSnapshot: (props) => updateTimeline([{ date: new Date(), props }]),
      getTimeline: async () => system.timeline,
    };
  },
  createLiveActivity(name, layout) {
    system.layouts[name] = layout;
    return {
      start(props) {
        if (!system.activitiesEnabled) throw new Error('Live activities are not supported');
        system.activities.push({ props });
      },
      getInstances: () =>
        system.activities.map((activity) => ({
          update: async (props) => void (activity.props = props),
        })),
    };
  },
};
