import { api } from './client';

// Someone at a line is waiting, and the device has already given its own answer.
const LOOK_UP_MS = 5000;

export const documents = {
  skuDetails: async (ids, options) => (await api.post('/skus/details', { ids }, options)).items,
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
  evidencePack: (skuIds, language) =>
    `/evidence-pack?${skuIds.map((id) => `sku=${id}`).join('&')}&language=${language}`,
};
