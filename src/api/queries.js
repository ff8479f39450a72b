import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
} from '@tanstack/react-query';
import { api } from './client';

/** One answer from `GET path`. */
export const useRecord = (path, params, options) =>
  useQuery({
    queryKey: [path, params],
    queryFn: () => api.get(path, params),
    ...options,
  });

const allItems = data => data.pages.flatMap(page => page.items);

/** The pages of a list, with their items joined as `data`. */
export const useList = (path, params, options) =>
  useInfiniteQuery({
    queryKey: [path, params, 'pages'],
    queryFn: ({ pageParam }) => api.get(path, { ...params, cursor: pageParam }),
    initialPageParam: null,
    getNextPageParam: page => page.nextCursor,
    placeholderData: keepPreviousData,
    select: allItems,
    ...options,
  });
