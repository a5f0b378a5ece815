import { createConnectMiddleware, loadConfig } from 'metro';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import fs from 'node:fs';
import http from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { WebSocketServer } from 'ws';
import { BRIDGE_PATH, DEMO_PROVIDER_PATH } from '../bridge/hostServices';
import { startDemoProvider } from '../demoProvider/startDemoProvider';
import { BridgeServer } from './bridgeServer';
import { findStaticFile, renderPreviewPage } from './previewPage';

const LOOPBACK_ADDRESS = '127.0.0.1';

interface PreviewOptions {
  /** 0 selects a free port. */
  port: number;
  /** The URL of a running preview whose Metro is used instead of starting another. */
  bundlerUrl?: string;
}

async function startMetro(): Promise<http.RequestListener> {
  const config = await loadConfig({ config: path.join(__dirname, 'metro.config.js') });
  const { metroServer } = await createConnectMiddleware(config, { watch: !process.env.CI });
  return (request, response) =>
    metroServer.processRequest(request, response, () => response.writeHead(404).end());
}

function forwardRequest(
  targetUrl: string,
  request: http.IncomingMessage,
  response: http.ServerResponse,
): void {
  const { method, headers } = request;
  const forwarded = http.request(
    targetUrl,
    { method, headers: { ...headers, host: new URL(targetUrl).host } },
    answer => {
      response.writeHead(answer.statusCode ?? 502, answer.headers);
      answer.on('error', () => response.destroy()).pipe(response);
    },
  );
  forwarded.on('error', () => response.destroy());
  response.on('close', () => forwarded.destroy());
  request.pipe(forwarded);
}

/** Refuses other host names, which a page could point at loopback through DNS rebinding. */
function hasLoopbackHost({ headers }: http.IncomingMessage): boolean {
  return /^(127\.0\.0\.1|localhost):\d+$/.test(headers.host ?? '');
}

/** Starts the preview on loopback, and resolves its URL. */
export async function startPreviewServer({ port, bundlerUrl }: PreviewOptions): Promise<string> {
  const bridgeToken = randomUUID();
  const demoProvider = await startDemoProvider();
  const handleBundlerRequest: http.RequestListener = bundlerUrl
    ? (request, response) => forwardRequest(bundlerUrl + request.url, request, response)
    : await startMetro();

  const server = http.createServer((request, response) => {
    const requestUrl = request.url ?? '/';
    const [urlPath] = requestUrl.split('?');
    const staticFile = findStaticFile(urlPath);
    if (!hasLoopbackHost(request)) {
      response.writeHead(403).end();
    } else if (urlPath === '/') {
      response.writeHead(200, { 'content-type': 'text/html', 'x-frame-options': 'DENY' });
      response.end(renderPreviewPage(bridgeToken));
    } else if (staticFile) {
      response.writeHead(200, { 'content-type': staticFile.contentType });
      fs.createReadStream(staticFile.filePath).pipe(response);
    } else if (urlPath.startsWith(`${DEMO_PROVIDER_PATH}/`)) {
      forwardRequest(
        demoProvider.url + requestUrl.slice(DEMO_PROVIDER_PATH.length),
        request,
        response,
      );
    } else {
      handleBundlerRequest(request, response);
    }
  });

  // The bridge can open SSH connections, so only this run's own page may use it.
  const bridge = new BridgeServer();
  const isOwnPage = ({ req }: { req: http.IncomingMessage }): boolean =>
    hasLoopbackHost(req) &&
    req.headers.origin === `http://${req.headers.host}` &&
    req.url === `${BRIDGE_PATH}?token=${bridgeToken}`;
  await once(server.listen(port, LOOPBACK_ADDRESS), 'listening');
  new WebSocketServer({ server, verifyClient: isOwnPage }).on('connection', socket =>
    bridge.acceptSocket(socket),
  );

  return `http://${LOOPBACK_ADDRESS}:${(server.address() as AddressInfo).port}`;
}
