import type { HttpBindings } from '@hono/node-server';
import { OpenAPIHono } from '@hono/zod-openapi';
import { errorResponseSchema } from '@parciometro/contract';
import type * as z from 'zod';
import { ApiError } from '../apiError';

const MAX_REPORTED_ISSUE_COUNT = 5;

export interface AppEnvironment {
  Bindings: HttpBindings;
  Variables: { clientAddress: string };
}

export type Router = OpenAPIHono<AppEnvironment>;

interface JsonContent<Schema> {
  description: string;
  content: { 'application/json': { schema: Schema } };
}

/** Lists the first issues by path. `rootName` names an issue of the value as a whole. */
export function formatIssues(error: z.ZodError, rootName: string): string {
  return error.issues
    .slice(0, MAX_REPORTED_ISSUE_COUNT)
    .map(({ path, message }) => `${path.join('.') || rootName}: ${message}`)
    .join('; ');
}

export function createRouter(): Router {
  return new OpenAPIHono<AppEnvironment>({
    defaultHook: (result) => {
      if (!result.success)
        throw new ApiError('invalid_request', formatIssues(result.error, 'body'));
    },
  });
}

function describeJson<Schema>(schema: Schema, description: string): JsonContent<Schema> {
  return { description, content: { 'application/json': { schema } } };
}

export const ERROR_RESPONSE = describeJson(errorResponseSchema, 'Error');

export const NO_CONTENT_RESPONSES = { 204: { description: 'No content' }, default: ERROR_RESPONSE };

export const SESSION_SECURITY = [{ session: [] }];

export function describeJsonBody<Schema>(schema: Schema): JsonContent<Schema> & { required: true } {
  return { ...describeJson(schema, 'JSON body'), required: true };
}

export function describeJsonResponses<Schema>(schema: Schema): {
  200: JsonContent<Schema>;
  default: typeof ERROR_RESPONSE;
} {
  return { 200: describeJson(schema, 'Success'), default: ERROR_RESPONSE };
}
