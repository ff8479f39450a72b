import { QueryClient } from '@tanstack/react-query';

// Calls are always tried: a failure is how we learn that the server is out of reach.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false },
    mutations: { networkMode: 'always' },
  },
});
