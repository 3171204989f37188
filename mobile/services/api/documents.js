import { api } from './client';

// Someone at a line is waiting, and the device has already given its own answer.
const LOOK_UP_MS = 5000;

export const documents = {
  /** SKUs with very many components come in several pages. */
  async skuDetails(ids, { history, ...options } = {}) {
    const skus = [];
    let cursor;
    do {
      const page = await api.post('/skus/details', { ids, history, cursor }, options);
      skus.push(...page.items);
      cursor = page.nextCursor;
    } while (cursor);
    return skus;
  },
  offlineSize: (skuIds) => api.post('/offline-size', { skuIds }),
  history: (skuId, cursor) => api.get(`/skus/${skuId}/history`, { params: { cursor } }),
  async lookUp(reading) {
    const { items, certain } = await api.get('/skus/lookup', {
      params: reading,
      timeout: LOOK_UP_MS,
    });
    return { skus: items, certain };
  },
};

export const downloadRoutes = {
  file: (fileKey) => `/files/${fileKey}`,
  readablePassport: (documentId) => `/documents/${documentId}/readable`,
  evidencePack: (skuIds, kinds, language) => {
    const lists = [...skuIds.map((id) => `sku=${id}`), ...kinds.map((kind) => `kind=${kind}`)];
    return `/evidence-pack?${lists.join('&')}&language=${language}`;
  },
};
