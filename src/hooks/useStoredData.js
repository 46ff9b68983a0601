import { QueryClient, useQuery, useQueryClient } from '@tanstack/react-query';

export const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      // gcTime 0 drops an unobserved result, so a form never opens with stale initial values.
      queries: { networkMode: 'always', staleTime: Infinity, gcTime: 0, retry: false },
    },
  });

/** A useQuery that is refetched after a write to any of `tables`. */
export const useStoredQuery = ({ tables, ...options }) =>
  useQuery({ ...options, meta: { tables } });

/** Returns `refetchAfter(write, tables)`, which awaits the promise `write` and then the refetch. */
export const useRefetchAfter = () => {
  const queryClient = useQueryClient();

  return async (write, tables) => {
    try {
      return await write;
    } finally {
      await queryClient.invalidateQueries({
        predicate: (query) => query.meta.tables.some((table) => tables.includes(table)),
      });
    }
  };
};
