import { Validator } from '@seriousme/openapi-schema-validator';
import { expect, test } from 'vitest';
import { PUBLIC_READS } from '../../runtime/public-reads';
import { openApiDocument } from './openapi';

const document = JSON.parse(JSON.stringify(openApiDocument()));

test('is valid OpenAPI 3.1', async () => {
  const validator = new Validator();
  expect(await validator.validate(document)).toEqual({ valid: true });
  expect(validator.version).toBe('3.1');
});

test('describes exactly the routes that exist', () => {
  const routeFiles = import.meta.glob('../../app/api/**/route.ts', { eager: true });
  const routes = Object.entries(routeFiles).flatMap(([file, handlers]) => {
    const path = file.replace(/^.*\/api|\/route\.ts$/g, '').replace(/\[(\w+)\]/g, '{$1}');
    return Object.keys(handlers).map((method) => `${method.toLowerCase()} ${path}`);
  });
  const besideNext = [...Object.keys(PUBLIC_READS), 'streamChanges'];
  const described = Object.entries(document.paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, { operationId }]) =>
      besideNext.includes(operationId) ? operationId : `${method} ${path}`,
    ),
  );
  expect(described.sort()).toEqual([...routes, ...besideNext].sort());
});

test('carries the limits that the server enforces', () => {
  const { requestBody, parameters } = document.paths['/requests'].post;
  expect(requestBody.content['application/json'].schema).toMatchObject({
    required: ['localId', 'title'],
    properties: { title: { minLength: 3, maxLength: 120 } },
  });
  expect(parameters).toMatchObject([{ name: 'X-Device-Id', in: 'header', required: true }]);
});
