import { errorCodeSchema } from '@parciometro/contract';
import * as z from 'zod';

const apiErrorSchema = z.object({
  code: z.enum([...errorCodeSchema.options, 'network_error', 'timeout', 'invalid_response']),
  message: z.string(),
  /** The HTTP status; null when no response arrived. */
  status: z.int().nullable(),
});

/** A failed request, as a plain object that the store can hold. */
export type ApiError = z.infer<typeof apiErrorSchema>;

export class RequestError extends Error {
  readonly apiError: ApiError;

  constructor(apiError: ApiError) {
    super(apiError.message);
    this.apiError = apiError;
  }
}

/** Converts a caught value, or the `error` of an RTK Query result. */
export function toApiError(error: unknown): ApiError {
  if (error instanceof RequestError) return error.apiError;
  const parsedError = apiErrorSchema.safeParse(error);
  return parsedError.data ?? { code: 'invalid_response', message: String(error), status: null };
}
