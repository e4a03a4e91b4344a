import { expect, onTestFinished, test } from 'vitest';
import { startTestServer } from '../server/test-server';
import { API_ROUTES } from './routes';

test('every route of the in-memory server exists on the real server', async () => {
  const server = await startTestServer();
  onTestFinished(server.stop);
  const { paths } = (await server.app.inject('/openapi.json')).json();
  const realRoutes = Object.entries(paths).flatMap(([path, operations]) =>
    Object.keys(operations).map((method) => `${method.toUpperCase()} ${path}`),
  );
  expect(realRoutes).toEqual(expect.arrayContaining(Object.keys(API_ROUTES)));
});

test('every fixed reply matches the contract', () => {
  const invalidRoutes = Object.entries(API_ROUTES).filter(
    ([, [schema, body]]) => !schema.safeParse(body).success,
  );
  expect(invalidRoutes).toEqual([]);
});
