import type { ProblemDetails } from '@miradouro/domain/api/problem';
import { STATUS_CODES } from 'node:http';
import { log } from '../log';

/** A refusal that reaches the client as RFC 9457 problem details. */
export class HttpProblem extends Error {
  override readonly name = 'HttpProblem';
  readonly headers: Record<string, string>;
  readonly body: string;

  constructor(
    readonly status: number,
    detail: string,
    extras: { headers?: Record<string, string>; errors?: ProblemDetails['errors'] } = {},
  ) {
    super(detail);
    this.headers = {
      'Content-Type': 'application/problem+json',
      'Cache-Control': 'no-store',
      ...extras.headers,
    };
    this.body = JSON.stringify({
      type: 'about:blank',
      title: STATUS_CODES[status] ?? '',
      status,
      detail,
      errors: extras.errors,
    } satisfies ProblemDetails);
  }
}

export function unavailable(): HttpProblem {
  return new HttpProblem(503, 'The service is busy or its database is away. Try again shortly.', {
    headers: { 'Retry-After': '1' },
  });
}

export function tooManyRequests(waitSeconds: number): HttpProblem {
  return new HttpProblem(429, `Too many calls. Try again in ${waitSeconds} seconds.`, {
    headers: { 'Retry-After': String(waitSeconds) },
  });
}

/** Logs an error that nobody expected, and keeps its text from the client. */
export function asProblem(error: unknown): HttpProblem {
  // By name, since Next.js gives the routes a copy of the class of their own.
  if (error instanceof Error && error.name === 'HttpProblem') return error as HttpProblem;
  log.error({ err: error }, 'request failed');
  return new HttpProblem(500, 'Something went wrong on the server.');
}
