import { randomUUID } from 'node:crypto';
import { createCertificateRequest, createFirm, PDF_FILE, TOPIC } from './fixtures';

interface JsonSchema {
  type?: string;
  format?: string;
  enum?: unknown[];
  anyOf?: JsonSchema[];
  items?: JsonSchema;
  minItems?: number;
  properties?: Record<string, JsonSchema>;
}

export interface Operation {
  method: string;
  path: string;
  parameters?: { name: string; in: 'path' | 'query'; schema: JsonSchema }[];
  requestBody?: { content: Record<string, { schema: JsonSchema }> };
}

export interface RequestInput {
  path: Record<string, unknown>;
  query: Record<string, unknown>;
  body?: unknown;
}

const VALID_TEXT = 'example';
const VALID_STRINGS_BY_NAME = {
  email: 'other@member.example',
  firmId: createFirm(0).id,
  near: '48.2,16.4',
  sha256: createCertificateRequest().sha256,
  topic: TOPIC,
  website: 'firm.example',
  hasEmail: 'true',
  hasWebsite: 'true',
  unanswered: 'true',
};
const VALID_VALUES_BY_FORMAT = {
  binary: PDF_FILE,
  date: new Date().toISOString().slice(0, 10),
  'date-time': new Date().toISOString(),
  uri: 'https://chamber.example/',
};
// Reads follow the writes, so that they meet every unusual value that a write accepted.
const METHOD_ORDER = ['PUT', 'POST', 'PATCH', 'GET', 'DELETE'];

export function listOperations(openApiPaths: Record<string, object>): Operation[] {
  return Object.entries(openApiPaths)
    .flatMap(([path, operations]) =>
      Object.entries(operations).map(([method, operation]) => ({
        ...operation,
        path,
        method: method.toUpperCase(),
      })),
    )
    .sort((left, right) => METHOD_ORDER.indexOf(left.method) - METHOD_ORDER.indexOf(right.method));
}

export function getContentType({ requestBody }: Operation) {
  return Object.keys(requestBody?.content ?? {})[0];
}

function createValidValue(name: string, schema: JsonSchema, recordId: string): unknown {
  if (schema.anyOf) return createValidValue(name, schema.anyOf[0], recordId);
  if (schema.enum) return schema.enum[0];
  if (schema.properties) {
    const entries = Object.entries(schema.properties);
    return Object.fromEntries(
      entries.map(([key, property]) => [key, createValidValue(key, property, recordId)]),
    );
  }
  if (schema.items) {
    return Array.from({ length: schema.minItems || 1 }, () =>
      createValidValue(name, schema.items, recordId),
    );
  }
  if (schema.type === 'boolean') return true;
  if (schema.type !== 'string') return 1;
  if (name === 'id') return schema.format === 'uuid' ? randomUUID() : recordId;
  return VALID_VALUES_BY_FORMAT[schema.format] ?? VALID_STRINGS_BY_NAME[name] ?? VALID_TEXT;
}

/** Fills every field. `pathIds` maps a path segment, such as `threads`, to an existing id. */
export function createValidInput(
  operation: Operation,
  pathIds: Record<string, string>,
  recordId = VALID_TEXT,
) {
  const input: RequestInput = { path: {}, query: {} };
  const existingId = operation.path
    .split('/')
    .map((segment) => pathIds[segment])
    .find(Boolean);
  for (const { name, in: location, schema } of operation.parameters ?? []) {
    const value = createValidValue(name, schema, VALID_TEXT);
    input[location][name] = location === 'path' ? (existingId ?? value) : value;
  }
  const bodySchema = operation.requestBody?.content[getContentType(operation)].schema;
  if (bodySchema) input.body = createValidValue('', bodySchema, recordId);
  return input;
}

/** An array becomes a repeated parameter. */
export function appendFields<Target extends FormData | URLSearchParams>(
  target: Target,
  fields: unknown,
) {
  for (const [name, values] of Object.entries(fields)) {
    for (const value of [values].flat()) target.append(name, value);
  }
  return target;
}

export function encodeUrl(operation: Operation, { path, query }: RequestInput) {
  const pathname = operation.path.replace(/\{(\w+)\}/g, (_match, name) =>
    encodeURIComponent(String(path[name]).toWellFormed()),
  );
  return `${pathname}?${appendFields(new URLSearchParams(), query)}`;
}
