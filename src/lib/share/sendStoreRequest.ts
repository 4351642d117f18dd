import type { PackageTarget } from './shareContract';
import { createStoreStatusError, ShareError } from './shareError';

const REQUEST_TIMEOUT_MS = 10_000;

/** Sends a request that has no body in either direction. Resolves to null when the package is missing. */
export async function sendStoreRequest(
  method: 'HEAD' | 'DELETE',
  { url, headers }: PackageTarget,
): Promise<Response | null> {
  const controller = new AbortController();
  const timerId = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  const response = await fetch(url, { method, headers, signal: controller.signal })
    .catch((error: unknown) => {
      throw new ShareError('unreachable', `${method} to the package store failed: ${String(error)}`);
    })
    .finally(() => clearTimeout(timerId));
  if (response.status === 404) return null;
  if (!response.ok) throw createStoreStatusError(response.status);
  return response;
}
