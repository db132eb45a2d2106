import { once } from 'node:events';
import { createServer, type IncomingMessage, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

export const TILE =
  '<svg xmlns="http://www.w3.org/2000/svg" width="256" height="256"><path d="M0 128h256M128 0v256" stroke="#ccc" stroke-width="8"/></svg>';

const giveTile: RequestListener = (_, response) =>
  void response.writeHead(200, { 'content-type': 'image/svg+xml' }).end(TILE);

/** A tile provider on loopback, whose template holds a key. */
export async function startTileServer() {
  const requests: Pick<IncomingMessage, 'url' | 'headers'>[] = [];
  const nextAnswers: RequestListener[] = [];
  const server = createServer((request, response) => {
    requests.push({ url: request.url, headers: request.headers });
    (nextAnswers.shift() ?? giveTile)(request, response);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  return {
    TILE_URL: `http://127.0.0.1:${port}/secret-key/{z}/{y}/{x}.svg`,
    requests,
    nextAnswers,
    close: () => void server.close(),
  };
}
