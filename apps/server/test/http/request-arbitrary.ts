import fc from 'fast-check';
import { generateSync } from 'json-schema-faker';

const EDGE_VALUES = [
  ...[null, true, [], {}, [null], [[]], { toString: 1, valueOf: 1 }],
  ...[0, -1, 0.5, 2 ** 31, 2 ** 53, 1e308, -1e308],
  ...[
    '',
    ' ',
    '\0',
    '\ud800',
    '%',
    '_',
    '\\',
    `'";--`,
    '<script>',
    '../..',
    'a\r\nb: c',
    '__proto__',
    'ﷺ',
    '🏠',
  ],
  ...['0000-01-01T00:00:00.000Z', '9999-12-31T23:59:59.999-23:59', '2027-02-30T00:00:00.000Z'],
  ...['99999999999999_00000000-0000-0000-0000-000000000000', '00000000-0000-0000-0000-000000000000'],
  'a'.repeat(5000),
];
const EDGE_HEADERS = [
  { authorization: '' },
  { authorization: 'Bearer a.b.c' },
  { cookie: 'photo_proof_session=%E0%A4%A; photo_proof_csrf=%00' },
  { accept: 'text/html' },
  { accept: 'application/json' },
  { 'content-type': 'text/plain' },
  { 'content-type': ';' },
  { range: 'bytes=5-1' },
  { range: 'bytes=-0' },
  { range: 'bytes=0-99999999999999999999' },
];

const isContainer = (value) => typeof value === 'object' && value !== null;

/** Replaces or removes one value at any depth below `container`. */
function mutate(container, draw) {
  const keys = Object.keys(container);
  if (keys.length === 0) return;
  const key = draw(fc.constantFrom, ...keys);
  if (isContainer(container[key]) && draw(fc.nat, 3) > 0) mutate(container[key], draw);
  else if (draw(fc.nat, 7) === 0) delete container[key];
  else container[key] = structuredClone(draw(fc.constantFrom, ...EDGE_VALUES));
}

/** Gives most fields that have a name in `knownValues` one of those values, so that a request reaches real rows. */
function insertKnownValues(container, knownValues, draw) {
  for (const [key, value] of Object.entries(container)) {
    if (knownValues[key] && draw(fc.nat, 7) > 0) {
      container[key] = structuredClone(draw(fc.constantFrom, ...knownValues[key]));
    } else if (isContainer(value)) {
      insertKnownValues(value, knownValues, draw);
    }
  }
}

function toObjectSchema(parameters) {
  return {
    type: 'object',
    additionalProperties: false,
    properties: Object.fromEntries(parameters.map(({ name, schema }) => [name, schema])),
    required: parameters.filter(({ required }) => required).map(({ name }) => name),
  };
}

const toText = (value) => (typeof value === 'string' ? value : JSON.stringify(value)).toWellFormed();

export function encodeForm(fields) {
  return new URLSearchParams(Object.entries(fields).map(([name, value]) => [name, toText(value)])).toString();
}

/** Requests for one OpenAPI operation: about half follow its schemas, and the others have one mutation. */
export function createRequestArbitrary({ path, parameters, bodySchema }, knownValues) {
  return fc.noBias(fc.gen()).map((draw) => {
    const generate = (schema) => generateSync(schema, { seed: draw(fc.nat), maxItems: 3 });
    const parts = {
      params: generate(toObjectSchema(parameters.filter((parameter) => parameter.in === 'path'))),
      query: generate(toObjectSchema(parameters.filter((parameter) => parameter.in === 'query'))),
      ...(bodySchema && { body: generate(bodySchema) }),
    };
    insertKnownValues(parts, knownValues, draw);

    const filledParts = Object.values(parts).filter((part) => Object.keys(part).length > 0);
    const variant = draw(fc.nat, 9);
    if (variant < 4 && filledParts.length > 0) mutate(draw(fc.constantFrom, ...filledParts), draw);

    return {
      path: path.replace(/\{(\w+)\}/g, (_, name) => encodeURIComponent(toText(parts.params[name] ?? ''))),
      query: parts.query,
      body: parts.body,
      headers: variant === 4 ? draw(fc.constantFrom, ...EDGE_HEADERS) : {},
    };
  });
}
