import { api } from './client';
import { send } from './transport';

export const academy = {
  courses: () => api.getAll('/courses'),
  progress: () => api.get('/progress'),
  certificates: () => api.getAll('/certificates'),
  markRead: (lessonId) => api.put(`/lessons/${lessonId}/read`, {}),
  submitQuiz: (attempt) => api.post('/quiz-attempts', attempt),
  verifyPurchase: (purchase) => api.post('/purchases/verify', purchase),
  buyInTestStore: (productId) => api.put(`/test-store/purchases/${productId}`, {}),
  testStorePurchases: () => api.getAll('/test-store/purchases'),
  isSandbox: async () => (await send({ method: 'get', url: '/health' })).sandbox,
};
