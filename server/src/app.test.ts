import { errorReplySchema } from '@chamberline/contract/errors';
import { startTestServer, type TestServer } from '@chamberline/test/server/test-server';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer({ services: { ledger: null } });
});
afterAll(() => server.stop());

test('GET /health answers 200 while the database answers', async () => {
  const response = await server.app.inject('/health');
  expect([response.statusCode, response.json()]).toEqual([200, { status: 'ok' }]);
});

test('GET /chamber returns the service desk and the configured services', async () => {
  expect((await server.app.inject('/chamber')).json()).toMatchObject({
    name: 'Riverton Chamber of Commerce',
    dial: '+442079460000',
    services: { certification: false, push: true },
  });
});

test('GET /openapi.json marks office routes as protected', async () => {
  const { paths } = (await server.app.inject('/openapi.json')).json();
  expect(paths['/office/synonyms/{kind}'].put.security).toEqual([{ officeToken: [] }]);
  expect(paths['/chamber'].get.security).toBeUndefined();
});

test.each([
  ['/missing', 404, 'unknown_route'],
  ['/office/synonyms/%E0%A4%A', 400, 'bad_request'],
  ['/office/synonyms/topics', 401, 'unauthorized'],
])('GET %s answers %i in the error shape', async (url, statusCode, code) => {
  const response = await server.app.inject(url);
  expect(response.statusCode).toBe(statusCode);
  expect(errorReplySchema.parse(response.json()).error.code).toBe(code);
});

test('a validation error names the field', async () => {
  const response = await server.requestAsOffice('PUT', '/office/synonyms/topics', [['a', '']]);
  expect(Object.keys(response.json().error.fields)).toEqual(['0.1']);
});

test('CORS allows the web app origin only', async () => {
  const getAllowedOrigin = async (origin: string) => {
    const response = await server.app.inject({ url: '/chamber', headers: { origin } });
    return response.headers['access-control-allow-origin'];
  };
  expect(await getAllowedOrigin('http://localhost:8081')).toBe('http://localhost:8081');
  expect(await getAllowedOrigin('https://other.example')).toBeUndefined();
});

test('the rate limit counts requests with a wrong office token', async () => {
  const limitedServer = await startTestServer({ environment: { RATE_LIMIT_PER_MINUTE: '2' } });
  onTestFinished(limitedServer.stop);
  const statusCodes = [];
  for (let attempt = 0; attempt < 3; attempt += 1) {
    statusCodes.push((await limitedServer.app.inject('/office/synonyms/topics')).statusCode);
  }
  expect(statusCodes).toEqual([401, 401, 429]);
});
