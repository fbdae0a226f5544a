import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import { toApiError, type ApiError } from '@/shared/api/apiError';
import type { ApiRequest } from '@/shared/api/sendRequest';
import { requestJson } from './requestJson';

const REFETCH_AGE_SECONDS = 60;

const sendQuery: BaseQueryFn<ApiRequest, unknown, ApiError> = async (request, { dispatch }) => {
  try {
    return { data: await dispatch<Promise<unknown>>(requestJson(request)) };
  } catch (error) {
    return { error: toApiError(error) };
  }
};

/** Features inject their endpoints. Tag `Round` is invalidated when the round or market changes. */
export const api = createApi({
  baseQuery: sendQuery,
  tagTypes: ['Round'],
  // Unused responses stay, since they are the offline view.
  keepUnusedDataFor: Infinity,
  refetchOnMountOrArgChange: REFETCH_AGE_SECONDS,
  refetchOnReconnect: true,
  catchSchemaFailure: toApiError,
  endpoints: () => ({}),
});
