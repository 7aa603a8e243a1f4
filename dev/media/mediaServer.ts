import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import express, { type RequestHandler, type Response } from 'express';
import { HOST, PORTS } from '../settings';
import { MEDIA_DIRECTORY } from './mediaFiles';
import { KEY_PREFIXES } from './mediaSettings';

const SLOW_CHUNK_COUNT = 25;
const SLOW_CHUNK_INTERVAL_MS = 200;

type SendBody = (response: Response, bytes: Buffer) => unknown;

async function sendSlowly(response: Response, bytes: Buffer): Promise<void> {
  const chunkSize = Math.ceil(bytes.length / SLOW_CHUNK_COUNT);
  for (let start = 0; start < bytes.length && !response.destroyed; start += chunkSize) {
    response.write(bytes.subarray(start, start + chunkSize));
    await setTimeout(SLOW_CHUNK_INTERVAL_MS);
  }
  response.end();
}

function sendHalf(response: Response, bytes: Buffer, onSent?: () => void): void {
  response.write(bytes.subarray(0, bytes.length / 2), onSent);
}

const SENDERS: Record<string, SendBody> = {
  [KEY_PREFIXES.slow]: sendSlowly,
  [KEY_PREFIXES.truncated]: (response, bytes) =>
    sendHalf(response, bytes, () => response.destroy()),
  [KEY_PREFIXES.stalled]: sendHalf,
};

function createFaultyHandler(sendBody: SendBody): RequestHandler<{ fileName: string }> {
  return async (request, response) => {
    const path = join(MEDIA_DIRECTORY, basename(request.params.fileName));
    const bytes = await readFile(path).catch(() => null);
    if (!bytes) {
      response.sendStatus(404);
      return;
    }
    response.type(basename(path)).setHeader('Content-Length', bytes.length);
    await (request.method === 'HEAD' ? response.end() : sendBody(response, bytes));
  };
}

/** Stands in for the foundation's file host, with HEAD and range requests. */
export async function startMediaServer(): Promise<{ close: () => Promise<void> }> {
  const app = express();
  app.use((_request, response, next) => {
    // The browser preview is on another origin, and a test may replace a file under its key.
    response.set({ 'Access-Control-Allow-Origin': '*', 'Cache-Control': 'no-store' });
    next();
  });
  for (const [keyPrefix, sendBody] of Object.entries(SENDERS)) {
    app.get(`/${keyPrefix}:fileName`, createFaultyHandler(sendBody));
  }
  app.use(express.static(MEDIA_DIRECTORY, { redirect: false }));

  const server = app.listen(PORTS.media, HOST);
  await once(server, 'listening');
  return {
    close: async () => {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
