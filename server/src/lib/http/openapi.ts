import { problemSchema } from '@miradouro/domain/api/problem';
import { STATUS_CODES } from 'node:http';
import { z } from 'zod';
import manifest from '../../../package.json';
import { OPERATIONS, type Operation } from './operations';

// As input, an object may have further fields, so a field added later breaks no client.
function jsonSchema(schema: z.ZodType): z.core.JSONSchema.BaseSchema {
  return { ...z.toJSONSchema(schema, { io: 'input' }), $schema: undefined };
}

function describeParameters({ parameters = {} }: Operation): object[] {
  return Object.entries(parameters).flatMap(([place, group]) => {
    const { properties = {}, required = [] } = jsonSchema(group);
    return Object.entries(properties).map(([name, schema]) => ({
      name,
      in: place,
      required: required.includes(name),
      schema,
    }));
  });
}

function describeStatus(status: number, type?: string, schema?: object): [number, object] {
  return [status, { description: STATUS_CODES[status], content: type && { [type]: { schema } } }];
}

function describeResponses({ reply, replyType, otherStatuses }: Operation): object {
  const problem = { $ref: '#/components/schemas/Problem' };
  return Object.fromEntries([
    reply
      ? describeStatus(200, replyType ?? 'application/json', jsonSchema(reply))
      : describeStatus(204),
    ...otherStatuses.map((status) =>
      status < 400
        ? describeStatus(status)
        : describeStatus(status, 'application/problem+json', problem),
    ),
  ]);
}

const SECURITY = { required: [{ pushToken: [] }], optional: [{}, { pushToken: [] }] };

function describeOperation(operation: Operation): object {
  const { id, summary, body, bearer } = operation;
  return {
    operationId: id,
    summary,
    parameters: describeParameters(operation),
    requestBody: body && {
      required: true,
      content: { 'application/json': { schema: jsonSchema(body) } },
    },
    responses: describeResponses(operation),
    security: bearer ? SECURITY[bearer] : [],
  };
}

export function openApiDocument(): object {
  const paths: Record<string, Record<string, object>> = {};
  for (const operation of OPERATIONS) {
    (paths[operation.path] ??= {})[operation.method.toLowerCase()] = describeOperation(operation);
  }
  return {
    openapi: '3.1.0',
    info: {
      title: 'Miradouro',
      summary: "A region's official statistics and their release calendar.",
      version: manifest.version,
    },
    servers: [{ url: '/api' }],
    paths,
    components: {
      schemas: { Problem: jsonSchema(problemSchema) },
      securitySchemes: { pushToken: { type: 'http', scheme: 'bearer' } },
    },
  };
}
