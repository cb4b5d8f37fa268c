/**
 * - `failed`: a later attempt can succeed.
 * - `rateLimited`: the provider asked the app to wait.
 * - `refused`: the provider rejects the request itself, so the app never repeats it unprompted.
 * - `notConfigured`: the build has no API key, and no request was sent.
 */
export type ServiceFailure = 'failed' | 'rateLimited' | 'refused' | 'notConfigured';

/** Holds no request, URL or cause, because those can contain an API key or the user's position. */
export class ServiceError extends Error {
  override readonly name = 'ServiceError';
  readonly failure: ServiceFailure;

  constructor(message: string, failure: ServiceFailure = 'failed') {
    super(message);
    this.failure = failure;
  }
}
