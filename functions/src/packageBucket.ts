import { AwsV4Signer } from 'aws4fetch';

import { sendStoreRequest } from '../../src/lib/share/sendStoreRequest';
import type { PackageTarget } from '../../src/lib/share/shareContract';

const TARGET_LIFETIME_S = 15 * 60;

export interface BucketSettings {
  /** Path-style or virtual-hosted. A package's URL is this, a slash and its key. */
  bucketUrl: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

/** The server's side of the package store, over the S3 protocol. */
export interface PackageBucket {
  /** The target accepts exactly `sizeBytes`, and only while no package exists at `packageKey`. */
  signUpload(packageKey: string, sizeBytes: number): Promise<PackageTarget>;
  signDownload(packageKey: string): Promise<PackageTarget>;
  signDelete(packageKey: string): Promise<PackageTarget>;
  /** Resolves to null when the package is missing. */
  getSizeBytes(packageKey: string): Promise<number | null>;
  /** A missing package is no error. */
  delete(packageKey: string): Promise<void>;
}

export function createPackageBucket(
  { bucketUrl, ...credentials }: BucketSettings,
  getTimeMs: () => number = Date.now,
): PackageBucket {
  async function signUrl(method: string, packageKey: string, headers?: HeadersInit): Promise<string> {
    const { url } = await new AwsV4Signer({
      ...credentials,
      service: 's3',
      method,
      url: `${bucketUrl.replace(/\/$/, '')}/${packageKey}?X-Amz-Expires=${TARGET_LIFETIME_S}`,
      headers,
      datetime: new Date(getTimeMs()).toISOString().replace(/[:-]|\.\d+/g, ''),
      signQuery: true,
      // Content-Length is left out of the signature by default.
      allHeaders: true,
    }).sign();
    return url.href;
  }

  const signTarget = async (method: string, packageKey: string): Promise<PackageTarget> => ({
    url: await signUrl(method, packageKey),
    headers: {},
  });

  return {
    async signUpload(packageKey, sizeBytes) {
      // The HTTP client sets Content-Length from the file, so the target does not list it.
      const headers = { 'If-None-Match': '*' };
      const url = await signUrl('PUT', packageKey, { ...headers, 'Content-Length': String(sizeBytes) });
      return { url, headers };
    },
    signDownload: (packageKey) => signTarget('GET', packageKey),
    signDelete: (packageKey) => signTarget('DELETE', packageKey),
    async getSizeBytes(packageKey) {
      const response = await sendStoreRequest('HEAD', await signTarget('HEAD', packageKey));
      return response && Number(response.headers.get('Content-Length'));
    },
    async delete(packageKey) {
      await sendStoreRequest('DELETE', await signTarget('DELETE', packageKey));
    },
  };
}
