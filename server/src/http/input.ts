import { buildRoutePath, type Route } from '@lunas/core';
import express, { type Request, type Response } from 'express';
import multer from 'multer';
import { promisify } from 'node:util';
import * as z from 'zod';
import { MAX_UPLOAD_BYTES } from '../documents/photo';
import { ApiError, createValidationError } from '../errors';
import type { RouteInput } from './handlers';

const MAX_JSON_BYTES = 100 * 1024;
const MAX_REPORTED_ISSUES = 20;

export const idempotencyHeadersSchema = z.object({
  'Idempotency-Key': z
    .string('Required')
    .regex(/^[ -~]{1,200}$/, 'Must be 1 to 200 printable ASCII characters'),
});

const parseJson = promisify(
  express.json({
    limit: MAX_JSON_BYTES,
    // Ignores Content-Type, so that a mislabelled body is never read as no body.
    type: () => true,
  })
);

const parseMultipart = promisify(
  multer({
    limits: { fileSize: MAX_UPLOAD_BYTES, files: 1, fields: 5, fieldSize: 200 },
  }).single('file')
);

function isSizeError(error: unknown): boolean {
  return error instanceof multer.MulterError
    ? error.code === 'LIMIT_FILE_SIZE'
    : error instanceof Error && 'status' in error && error.status === 413;
}

async function readBody(
  route: Route,
  request: Request,
  response: Response
): Promise<unknown> {
  const format = route.isMultipart
    ? {
        name: 'multipart with one part named file',
        parse: parseMultipart,
        maxBytes: MAX_UPLOAD_BYTES,
      }
    : { name: 'a JSON object', parse: parseJson, maxBytes: MAX_JSON_BYTES };
  try {
    await format.parse(request, response);
  } catch (error) {
    throw isSizeError(error)
      ? new ApiError('too_large', `The limit is ${format.maxBytes} bytes`)
      : new ApiError('bad_request', `The body must be ${format.name}`);
  }
  return request.body ?? {};
}

/** An empty parameter, as in `?loanId=&type=`, is the same as an absent one. */
function readQuery(request: Request): Record<string, unknown> {
  return Object.fromEntries(
    Object.entries(request.query).filter(([, value]) => value !== '')
  );
}

function decodeFields<Output>(
  schema: z.ZodType<Output>,
  input: unknown
): Output {
  const result = schema.safeParse(input);
  if (!result.success) {
    const entries = result.error.issues
      .slice(0, MAX_REPORTED_ISSUES)
      .map(({ path, message }) => [path.join('.') || 'body', message]);
    throw createValidationError(Object.fromEntries(entries));
  }
  return result.data;
}

/** A malformed id identifies nothing, so it is a 404 like any unknown id. */
function decodeParams(
  schema: z.ZodObject,
  request: Request
): Record<string, unknown> {
  const result = schema.safeParse(request.params);
  if (!result.success) {
    throw new ApiError('not_found', 'A path parameter is malformed');
  }
  return result.data;
}

function getUploadedFile(request: Request): Buffer {
  if (!request.file) {
    throw createValidationError({ file: 'Required' });
  }
  return request.file.buffer;
}

function getIdempotencyKey(request: Request): string {
  const headers = decodeFields(idempotencyHeadersSchema, {
    'Idempotency-Key': request.get('Idempotency-Key'),
  });
  return headers['Idempotency-Key'];
}

/** Reads, validates and decodes the parts of a request that `route` declares. */
export async function readRouteInput<R extends Route>(
  route: R,
  request: Request,
  response: Response
): Promise<RouteInput<R>> {
  const ipAddress = request.ip ?? '';
  const params = route.params && decodeParams(route.params, request);
  const query = route.query && decodeFields(route.query, readQuery(request));
  const body =
    route.body &&
    decodeFields(route.body, await readBody(route, request, response));
  const file = route.isMultipart && getUploadedFile(request);
  const idempotency = route.requiresIdempotencyKey && {
    key: getIdempotencyKey(request),
    fingerprint: JSON.stringify([buildRoutePath(route, params), body]),
  };
  // The compiler cannot evaluate RouteInput's conditional types for a generic R.
  return { params, query, body, file, idempotency, ipAddress } as RouteInput<R>;
}
