import axios, { type AxiosInstance, type AxiosRequestConfig } from 'axios';

import type { Problem } from '@/domain/sync/syncProtocol';

export const REQUEST_TIMEOUT_MS = 15_000;

export const createHttpClient = (baseURL: string) => axios.create({ baseURL, timeout: REQUEST_TIMEOUT_MS });

const WORTH_REPEATING = [401, 408, 429];

/** A request that did not succeed. It has no status if no answer came. */
export class RequestFailure extends Error {
  constructor(
    readonly status: number | null,
    readonly problem: Partial<Problem> = {},
  ) {
    super(problem.code ?? `Request failed (${status ?? 'no answer'})`);
  }
}

/** Whether the server objects to what was sent, so that sending it again is no use. */
export const isRejectedRequest = (error: unknown): error is RequestFailure =>
  error instanceof RequestFailure &&
  error.status !== null &&
  error.status >= 400 &&
  error.status < 500 &&
  !WORTH_REPEATING.includes(error.status) &&
  !['accountDeleted', 'serverBehind'].includes(error.problem.code ?? '');

export const problemCodeOf = (error: unknown) => (error instanceof RequestFailure ? error.problem.code : undefined);

export const sendRequest = (http: AxiosInstance, request: AxiosRequestConfig) =>
  http.request<unknown>(request).then(
    ({ data }) => data,
    (error: unknown) => {
      if (!axios.isAxiosError<Problem | null>(error)) throw error;
      throw new RequestFailure(error.response?.status ?? null, error.response?.data ?? undefined);
    },
  );
