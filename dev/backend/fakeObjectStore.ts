import { AwsV4Signer } from 'aws4fetch';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createReadStream, createWriteStream, existsSync, renameSync, statSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { setTimeout as sleep } from 'node:timers/promises';

import type { Scenario } from '../simulator/scenario';
import { LOCAL_STORE_CREDENTIALS } from './localSettings';

const SLOW_BYTES_PER_MS = 200;
const CORS_HEADERS = {
  'Access-Control-Allow-Origin': '*',
  'Access-Control-Allow-Methods': 'GET, PUT, DELETE',
  'Access-Control-Allow-Headers': '*',
};

type StoreMode = Scenario['packageStore'];

export interface FakeObjectStore {
  endpoint: string;
  setMode(mode: StoreMode): void;
  /** Also removes the stored files. */
  stop(): Promise<void>;
}

/** Checks a presigned S3 request by signing it again. */
async function isAuthorized(request: IncomingMessage, url: URL): Promise<boolean> {
  const unsignedUrl = new URL(url);
  unsignedUrl.searchParams.delete('X-Amz-Signature');
  const datetime = url.searchParams.get('X-Amz-Date') ?? '';
  const signedAtMs = Date.parse(datetime.replace(/^(\d{4})(\d\d)(\d\dT\d\d)(\d\d)/, '$1-$2-$3:$4:'));
  const expiresAtMs = signedAtMs + Number(url.searchParams.get('X-Amz-Expires')) * 1000;
  const headerNames = url.searchParams.get('X-Amz-SignedHeaders')?.split(';') ?? [];
  const signature = await new AwsV4Signer({
    ...LOCAL_STORE_CREDENTIALS,
    service: 's3',
    method: request.method,
    url: unsignedUrl.href,
    headers: Object.fromEntries(headerNames.map((name) => [name, String(request.headers[name])])),
    datetime,
    signQuery: true,
    allHeaders: true,
  }).signature();
  return Date.now() <= expiresAtMs && signature === url.searchParams.get('X-Amz-Signature');
}

/** Serves the part of the S3 protocol that sharing uses, on loopback, from a temporary directory. */
export async function startFakeObjectStore(port = 0): Promise<FakeObjectStore> {
  const directory = await mkdtemp(join(tmpdir(), 'wakereel-packages-'));
  let mode: StoreMode = 'normal';

  async function* throttleChunks(chunks: AsyncIterable<Buffer>): AsyncIterable<Buffer> {
    for await (const chunk of chunks) {
      if (mode === 'slow') await sleep(chunk.length / SLOW_BYTES_PER_MS);
      yield chunk;
    }
  }

  /** An interrupted upload leaves no object. Resolves to the HTTP status. */
  async function storeObject(request: IncomingMessage, objectPath: string): Promise<number> {
    const partialPath = join(directory, randomUUID());
    try {
      await pipeline(request, throttleChunks, createWriteStream(partialPath));
      if (request.headers['if-none-match'] === '*' && existsSync(objectPath)) return 412;
      renameSync(partialPath, objectPath);
      return 200;
    } finally {
      await rm(partialPath, { force: true });
    }
  }

  async function handleRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
    const sendStatus = (status: number): void => void response.writeHead(status, CORS_HEADERS).end();
    if (mode === 'unreachable') return void response.destroy();
    if (request.method === 'OPTIONS') return sendStatus(204);

    const url = new URL(request.url ?? '', `http://${request.headers.host}`);
    if (mode === 'refusing' || !(await isAuthorized(request, url))) return sendStatus(403);

    const objectPath = join(directory, encodeURIComponent(url.pathname));
    if (request.method === 'PUT') return sendStatus(await storeObject(request, objectPath));
    if (request.method === 'DELETE') {
      await rm(objectPath, { force: true });
      return sendStatus(204);
    }
    if (!existsSync(objectPath)) return sendStatus(404);
    response.writeHead(200, { ...CORS_HEADERS, 'Content-Length': statSync(objectPath).size });
    if (request.method === 'HEAD') return void response.end();
    await pipeline(createReadStream(objectPath), throttleChunks, response);
  }

  const server = createServer((request, response) => {
    handleRequest(request, response).catch(() => response.destroy());
  });
  const removeDirectory = (): Promise<void> => rm(directory, { recursive: true, force: true });
  await once(server.listen(port, '127.0.0.1'), 'listening').catch(async (error: unknown) => {
    await removeDirectory();
    throw error;
  });

  return {
    endpoint: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    setMode(nextMode) {
      mode = nextMode;
    },
    async stop() {
      server.close();
      server.closeAllConnections();
      await removeDirectory();
    },
  };
}
