import { QueryClient } from '@tanstack/react-query';

/** Queries read the local database, so they neither wait for a network nor expire. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always' },
    },
  });
}
