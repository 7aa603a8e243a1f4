import { AppError } from '../../../src/features/common/appError';
import { buildMediaUrl } from '../../../src/features/library/mediaKey';

const MEDIA_TIMEOUT_MS = 5_000;

/** Returns the size in bytes of a file on the media host, or throws if it is missing or empty. */
export async function fetchMediaSize(mediaBaseUrl: string, key: string): Promise<number> {
  const url = buildMediaUrl(mediaBaseUrl, key);
  const response = await fetch(url, {
    method: 'HEAD',
    // A compressed response would state another length, or none.
    headers: { 'Accept-Encoding': 'identity' },
    signal: AbortSignal.timeout(MEDIA_TIMEOUT_MS),
  }).catch((error: unknown) => {
    throw new AppError('mediaHostUnreachable', `HEAD ${url} failed: ${String(error)}`);
  });
  if (!response.ok) {
    // Object stores answer 403 for a missing key when listing is not public.
    const code = response.status < 500 ? 'mediaKeyNotFound' : 'mediaHostUnreachable';
    throw new AppError(code, `HEAD ${url} returned status ${response.status}`, { key });
  }
  const sizeBytes = Number(response.headers.get('Content-Length'));
  if (!sizeBytes) {
    throw new AppError('mediaFileEmpty', `HEAD ${url} returned no Content-Length above 0`, { key });
  }
  return sizeBytes;
}
