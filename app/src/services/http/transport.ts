import {
  buildRoutePath,
  type Route,
  type RouteBody,
  type RouteParams,
  type RouteQuery,
  type RouteResponse,
} from '@lunas/core';
import axios, { type AxiosInstance, type AxiosRequestConfig } from 'axios';
import { ApiError } from '../ApiError';
import { toApiError } from './toApiError';

const REQUEST_TIMEOUT_MS = 15_000;
// A 1.5 MB photo takes 40 s at 300 kbit/s.
const UPLOAD_TIMEOUT_MS = 180_000;

interface RouteRequest<R extends Route> {
  params?: RouteParams<R>;
  query?: Partial<RouteQuery<R>>;
  body?: RouteBody<R>;
  upload?: { form: FormData; onProgress: (fraction: number) => void };
  idempotencyKey?: string;
}

/** Sends one request, encoded and decoded by the route's schemas. */
export type SendRequest = <R extends Route>(
  route: R,
  request?: RouteRequest<R>
) => Promise<RouteResponse<R>>;

function buildConfig<R extends Route>(
  route: R,
  request: RouteRequest<R>
): AxiosRequestConfig {
  const { params, query, body, upload, idempotencyKey } = request;
  const config: AxiosRequestConfig = {
    method: route.method,
    url: buildRoutePath(route, params),
    params: query,
    data: body && route.body?.encode(body),
    headers: {
      'Idempotency-Key': idempotencyKey,
    },
    responseType: typeof route.response === 'string' ? 'arraybuffer' : 'json',
  };
  if (!upload) {
    return config;
  }
  return {
    ...config,
    data: upload.form,
    headers: { ...config.headers, 'Content-Type': 'multipart/form-data' },
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) =>
      upload.onProgress(Math.min(progress, 1)),
  };
}

function decodeResponse(route: Route, data: unknown): unknown {
  if (typeof route.response === 'string') {
    return new Uint8Array(data as ArrayBuffer);
  }
  const result = route.response.safeParse(data);
  if (!result.success) {
    throw new ApiError('unavailable');
  }
  return result.data;
}

export function createClient(baseUrl: string): AxiosInstance {
  return axios.create({
    baseURL: baseUrl,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });
}

export function createTransport(client: AxiosInstance): SendRequest {
  return async <R extends Route>(route: R, request: RouteRequest<R> = {}) => {
    try {
      const response = await client.request(buildConfig(route, request));
      return decodeResponse(route, response.data) as RouteResponse<R>;
    } catch (error) {
      throw toApiError(error);
    }
  };
}
