import { formFile } from '../device/formFile';
import { api } from './client';

const UPLOAD = { timeout: 0, headers: { 'Content-Type': 'multipart/form-data' } };

export const photos = {
  async upload({ id, workspaceId, skuId, caption, takenAt, path }, { signal, onProgress }) {
    const form = new FormData();
    form.append('id', id);
    form.append('caption', caption);
    form.append('takenAt', takenAt ?? '');
    form.append('file', await formFile(path, 'photo.jpg', 'image/jpeg'));
    return api.post(`/skus/${skuId}/photos`, form, {
      ...UPLOAD,
      workspaceId,
      signal,
      onUploadProgress: ({ progress = 0 }) => onProgress(progress),
    });
  },
  remove: (id) => api.delete(`/photos/${id}`),
  /** Deletes a photo whose upload may or may not have arrived. */
  withdraw: ({ id, workspaceId }) =>
    api.delete(`/photos/${id}`, { workspaceId, params: { unsent: true } }),
};
