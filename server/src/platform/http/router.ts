import type { HttpBindings } from '@hono/node-server';
import { OpenAPIHono } from '@hono/zod-openapi';
import type { Context } from 'hono';
import proxyAddress from 'proxy-addr';
import type { z } from 'zod';
import { errorSchema } from '../../../../domain/schemas/common';
import type { Services } from '../services';
import { createValidationError } from './errors';

export interface HttpEnvironment {
  Bindings: HttpBindings;
  Variables: { services: Services };
}

export type Router = OpenAPIHono<HttpEnvironment>;

interface JsonContent<Schema> {
  content: { 'application/json': { schema: Schema } };
}

export function createRouter(): Router {
  return new OpenAPIHono<HttpEnvironment>({
    defaultHook: result => {
      if (!result.success) {
        throw createValidationError(result.error);
      }
    },
  });
}

/** `required` matters: without it a request with no body skips validation. */
export function describeBody<Schema extends z.ZodType>(
  schema: Schema,
): JsonContent<Schema> & { required: true } {
  return { required: true, content: { 'application/json': { schema } } };
}

export const BINARY_BODY = {
  content: {
    'application/octet-stream': {
      schema: { type: 'string', format: 'binary' },
    },
  },
} as const;

export function describeReply<Schema extends z.ZodType>(
  schema: Schema,
): { 200: JsonContent<Schema> & { description: string } } {
  const responses = {
    200: {
      description: 'Success',
      content: { 'application/json': { schema } },
    },
    default: {
      description: 'Refusal or failure',
      content: { 'application/json': { schema: errorSchema } },
    },
  };
  return responses;
}

/** Honours X-Forwarded-For only from the proxies that TRUST_PROXY lists. */
export function getClientAddress<Environment extends HttpEnvironment>(
  context: Context<Environment>,
): string {
  return proxyAddress(
    context.env.incoming,
    context.get('services').settings.TRUST_PROXY,
  );
}
