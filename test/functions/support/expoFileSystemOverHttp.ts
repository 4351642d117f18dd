import type { DownloadTaskOptions, UploadOptions } from 'expo-file-system';

/** The content of each file, by its path. */
export const bytesByPath = new Map<string, Uint8Array<ArrayBuffer>>();

/** The transfers of expo-file-system's File, over real HTTP, with the native modules' results and errors. */
export class File {
  readonly path: string;

  constructor(...segments: string[]) {
    this.path = segments.join('/');
  }

  readonly parentDirectory = { create: () => {} };

  async upload(url: string, { httpMethod = 'POST', headers, signal, onProgress }: UploadOptions) {
    const body = bytesByPath.get(this.path)!;
    const response = await fetch(url, { method: httpMethod, headers, body, signal });
    onProgress?.({ bytesSent: body.length, totalBytes: body.length });
    return { status: response.status, body: await response.text(), headers: {} };
  }

  static createDownloadTask(url: string, destination: File, options: DownloadTaskOptions) {
    async function downloadAsync() {
      const response = await fetch(url, { headers: options.headers, signal: options.signal });
      if (!response.ok) throw new Error(`Unable to download a file: HTTP ${response.status}`);
      const totalBytes = Number(response.headers.get('Content-Length') ?? -1);
      const chunks: Uint8Array[] = [];
      let bytesWritten = 0;
      for await (const chunk of response.body!) {
        chunks.push(chunk);
        bytesWritten += chunk.length;
        options.onProgress?.({ bytesWritten, totalBytes });
      }
      bytesByPath.set(destination.path, new Uint8Array(Buffer.concat(chunks)));
      return destination;
    }
    return { downloadAsync };
  }
}

export const Paths = { cache: 'cache', document: 'documents' };
