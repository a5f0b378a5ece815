import { once } from 'node:events';
import { WebSocket } from 'ws';
import { expect, test } from './support/fixtures';

async function readBridgeToken() {
  const html = await (await fetch(process.env.RACKSIDE_PREVIEW_URL!)).text();
  return /data-bridge-token="(.+?)"/.exec(html)![1];
}

function openBridge(token: string, origin: string) {
  return once(
    new WebSocket(`${process.env.RACKSIDE_PREVIEW_URL}/bridge?token=${token}`, { origin }),
    'open',
  );
}

test('the preview bridge refuses a wrong token', async () => {
  await expect(openBridge('wrong', process.env.RACKSIDE_PREVIEW_URL!)).rejects.toThrow('401');
});

test('the preview bridge refuses another origin', async () => {
  await expect(openBridge(await readBridgeToken(), 'http://other.example.com')).rejects.toThrow(
    '401',
  );
});
