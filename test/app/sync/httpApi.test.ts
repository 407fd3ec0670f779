import { once } from 'node:events';
import { createServer } from 'node:http';
import { expect, onTestFinished, test } from 'vitest';
import { classifyFailure } from '../../../app/src/services/failures.ts';
import { createHttpApi } from '../../../app/src/services/httpApi.ts';

const ID = '6f1c1c0e-58c6-4b6e-9d0a-2f6f4f1f7a11';

async function apiAnswering(status, body) {
  const requests = [];
  const server = createServer((request, response) => {
    requests.push(request);
    if (!status) return request.socket.destroy();
    response
      .writeHead(status)
      .end(typeof body === 'string' ? body : JSON.stringify(body));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return {
    requests,
    api: createHttpApi(`http://127.0.0.1:${server.address().port}`, ID),
  };
}

test("a report's 404 is an answer, and public calls carry the id too", async () => {
  const none = {
    message: 'No report',
    today: { date: '2026-08-15', state: 'pending' },
  };
  const { api, requests } = await apiAnswering(404, none);
  expect(await api.getReport({ region: '11000' })).toEqual(none);
  expect(requests[0].url).toBe('/reports?region=11000');
  expect(requests[0].headers['x-device-id']).toBe(ID);
});

test('an opaque complex id stays one path segment', async () => {
  const { api, requests } = await apiAnswering(204, '');
  await api.deleteFavorite('a/b?c');
  expect(requests[0].url).toBe(`/devices/${ID}/favorites/a%2Fb%3Fc`);
});

test.each([
  ['a dropped connection', 0, '', { kind: 'offline' }],
  ['a 503', 503, { message: 'Later' }, { kind: 'server' }],
  ['a 429', 429, { message: 'Slower' }, { kind: 'server' }],
  ["a Wi-Fi portal's page", 200, '<h1>Sign in</h1>', { kind: 'server' }],
  ["a proxy's 404", 404, '<h1>Not found</h1>', { kind: 'server' }],
  [
    'a reply that breaks the contract',
    200,
    { favorites: [{}] },
    { kind: 'server' },
  ],
  [
    'our 404',
    404,
    { message: 'Gone', code: 'unknownDevice' },
    { kind: 'notFound', message: 'Gone', code: 'unknownDevice' },
  ],
  ['our 409', 409, { message: 'Full' }, { kind: 'refused', message: 'Full' }],
])(
  '%s is classified, for reads and writes alike',
  async (_name, status, body, failure) => {
    const { api } = await apiAnswering(status, body);
    expect(await api.getFavorites().catch(classifyFailure)).toEqual(failure);
    expect(await api.deleteDevice().catch(classifyFailure)).toEqual(failure);
  },
);
