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
import { BUNDLE_PATH, findStaticFile, renderPreviewPage } from './previewPage';

const LOOPBACK_ADDRESS = '127.0.0.1';

interface PreviewOptions {
  /** 0 selects a free port. */
  port: number;
  /** The URL of a running preview whose Metro is used instead of starting another. */
  bundlerUrl?: string;
  /** Serves the first build for the whole run, instead of rebuilding at each page load. */
  buildsOnce: boolean;
}

async function startMetro(watch: boolean): Promise<http.RequestListener> {
  const config = await loadConfig({ config: path.join(__dirname, 'metro.config.js') });
  const { metroServer } = await createConnectMiddleware(config, { watch });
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

async function fetchBundle(previewUrl: string): Promise<Buffer> {
  const response = await fetch(previewUrl + BUNDLE_PATH);
  if (!response.ok) {
    throw new Error(`Metro could not build the preview: ${(await response.json()).message}`);
  }
  return Buffer.from(await response.arrayBuffer());
}

/** Starts the preview on loopback, and resolves its URL after the first build. */
export async function startPreviewServer({
  port,
  bundlerUrl,
  buildsOnce,
}: PreviewOptions): Promise<string> {
  const bridgeToken = randomUUID();
  const demoProvider = await startDemoProvider();
  const handleBundlerRequest: http.RequestListener = bundlerUrl
    ? (request, response) => forwardRequest(bundlerUrl + request.url, request, response)
    : await startMetro(!buildsOnce);

  let cachedBundle: Buffer | null = null;

  const server = http.createServer((request, response) => {
    const requestUrl = request.url ?? '/';
    const [urlPath] = requestUrl.split('?');
    const staticFile = findStaticFile(urlPath);
    if (!hasLoopbackHost(request)) {
      response.writeHead(403).end();
    } else if (urlPath === '/') {
      response.writeHead(200, { 'content-type': 'text/html', 'x-frame-options': 'DENY' });
      response.end(renderPreviewPage(bridgeToken));
    } else if (requestUrl === BUNDLE_PATH && cachedBundle) {
      response.writeHead(200, { 'content-type': 'text/javascript' }).end(cachedBundle);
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

  const url = `http://${LOOPBACK_ADDRESS}:${(server.address() as AddressInfo).port}`;
  const firstBundle = await fetchBundle(url);
  cachedBundle = buildsOnce ? firstBundle : null;
  return url;
}
