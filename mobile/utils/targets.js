const withId = (pathname) => (id) => ({ pathname, params: { id } });

const ROUTES = {
  sku: withId('/sku/[id]'),
  component: (id, { skuId }) =>
    skuId
      ? { pathname: '/sku/[id]', params: { id: skuId, component: id } }
      : { pathname: '/portfolio', params: { show: 'has-gaps' } },
  request: (id) => (id ? withId('/requests/[id]')(id) : '/requests'),
  deadline: withId('/deadlines'),
  portfolio: (id) => ({ pathname: '/portfolio', params: id ? { show: id } : {} }),
  notifications: () => '/notifications',
  reminders: () => '/reminders',
  links: () => '/links',
  reports: () => '/reports',
  course: (id) => ({ pathname: '/academy', params: { course: id } }),
};

/** Where a step, a notification or a reminder leads; null when it leads nowhere. */
export const routeFor = (target) => ROUTES[target.targetType]?.(target.targetId, target) ?? null;
