import { QueryClientProvider } from '@tanstack/react-query';

import { queryClient } from '../../services/queries';

const DataProvider = ({ children }) => (
  <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
);

export default DataProvider;
