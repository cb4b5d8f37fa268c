import type { BaseQueryFn, TypedUseQuery } from '@reduxjs/toolkit/query/react';
import { useEffect, useState } from 'react';

import type { LoadFailure, LoadResult } from '../store/loadResource';
import type { ResourceQuery } from '../store/onlineApi';
import { useNow } from './useNow';
import { useAppSelector } from './useStore';

export interface LoadState {
  /** The first load has not finished. */
  isPending: boolean;
  isFetching: boolean;
  failure: LoadFailure | null;
  /** When the value was fetched, if it is shown in place of a current one. */
  savedAtMs: number | null;
  retry(): void;
}

export interface ResourceState<Value> extends LoadState {
  value: Value | undefined;
  fetchedAtMs: number | undefined;
}

interface Endpoint<Request, Value> {
  useQuery: TypedUseQuery<LoadResult<Value>, ResourceQuery<Request>, BaseQueryFn>;
}

/** Loads one endpoint of `onlineApi`, and again when connectivity changes or the value expires. */
export function useOnlineResource<Request, Value>(
  endpoint: Endpoint<Request, Value>,
  request: Request,
): ResourceState<Value> {
  const nowMs = useNow();
  const isOnline = useAppSelector((state) => state.connectivity.isOnline);
  const [canFetch, setCanFetch] = useState(isOnline);

  const { data, isFetching, refetch } = endpoint.useQuery({ request, canFetch });
  // An expired value shows at once, because a request on a weak signal can take until its timeout.
  const { data: cachedData } = endpoint.useQuery({ request, canFetch: false }, { skip: data !== undefined });

  if (canFetch !== isOnline && data?.failure !== 'refused') setCanFetch(isOnline);

  const hasExpired = data?.failure === null && nowMs >= data.expiresAtMs;
  useEffect(() => {
    if (hasExpired) refetch();
  }, [hasExpired, refetch]);

  const result = data ?? cachedData;
  return {
    value: result?.entry?.value,
    fetchedAtMs: result?.entry?.fetchedAtMs,
    isPending: data === undefined,
    isFetching,
    failure: data?.failure ?? null,
    savedAtMs: result?.failure ? (result.entry?.fetchedAtMs ?? null) : null,
    retry: refetch,
  };
}

/** Reports the first failure and the oldest saved value, and retries only the parts that failed. */
export function combineLoadStates(states: LoadState[]): LoadState {
  const failedStates = states.filter(({ failure }) => failure !== null);
  const savedTimesMs = states.flatMap(({ savedAtMs }) => savedAtMs ?? []);
  return {
    isPending: states.some(({ isPending }) => isPending),
    isFetching: failedStates.some(({ isFetching }) => isFetching),
    failure: failedStates[0]?.failure ?? null,
    savedAtMs: savedTimesMs.length > 0 ? Math.min(...savedTimesMs) : null,
    retry: () => failedStates.forEach((state) => state.retry()),
  };
}
