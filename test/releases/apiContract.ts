import { difference, minBy, uniq } from 'es-toolkit';

const LOWER_BOUNDS = ['minimum', 'exclusiveMinimum', 'minLength', 'minItems'];
const UPPER_BOUNDS = ['maximum', 'exclusiveMaximum', 'maxLength', 'maxItems'];

type Direction = 'request' | 'reply';

function inlineReferences(document, node = document.paths) {
  return JSON.parse(JSON.stringify(node), (_key, value) => {
    const name = value?.$ref?.split('/').at(-1);
    return name
      ? inlineReferences(document, document.components.schemas[name])
      : value;
  });
}

/** The alternatives of `schema`, each with a single type. */
function listVariants(schema) {
  if (schema.allOf) {
    return listVariants(Object.assign({}, ...schema.allOf));
  }
  const branches = schema.anyOf ?? schema.oneOf;
  return branches
    ? branches.flatMap(listVariants)
    : [schema.type].flat().map(type => ({ ...schema, type }));
}

/** How a value that fits `sent` can fail to fit `accepted`, ignoring its children. */
function listConstraintBreaks(sent, accepted): string[] {
  const changedKeywords = [
    ...LOWER_BOUNDS.filter(key => accepted[key] > (sent[key] ?? -Infinity)),
    ...UPPER_BOUNDS.filter(key => accepted[key] < (sent[key] ?? Infinity)),
    ...['format', 'pattern'].filter(
      key => accepted[key] && accepted[key] !== sent[key],
    ),
    ...['additionalProperties'].filter(
      key => accepted[key] === false && sent[key] !== false,
    ),
  ];
  const unknownValues = accepted.enum
    ? difference(sent.enum ?? ['any'], accepted.enum)
    : [];
  return [
    ...changedKeywords.map(key => `${key} changed`),
    ...unknownValues.map(value => `unknown value ${value}`),
    ...difference(accepted.required ?? [], sent.required ?? []).map(
      key => `${key} may be missing`,
    ),
  ];
}

function listChildren(schema) {
  return {
    ...schema.properties,
    ...schema.prefixItems,
    ...(schema.items && { '[]': schema.items }),
    ...(schema.additionalProperties && { '*': schema.additionalProperties }),
  };
}

function compareVariants(released, current, direction: Direction, path) {
  const isRequest = direction === 'request';
  const breaks = isRequest
    ? listConstraintBreaks(released, current)
    : listConstraintBreaks(current, released);
  if (
    isRequest &&
    'default' in released &&
    JSON.stringify(released.default) !== JSON.stringify(current.default)
  ) {
    breaks.push('default changed');
  }
  const currentChildren = listChildren(current);
  return [
    ...breaks.map(description => `${path}: ${description}`),
    ...Object.entries(listChildren(released)).flatMap(([key, child]) =>
      compareSchemas(child, currentChildren[key], direction, `${path}.${key}`),
    ),
  ];
}

/** Each variant that the sender may use is compared with the receiver's closest one. */
function compareSchemas(released, current, direction: Direction, path) {
  if (!current) {
    return [`${path}: removed`];
  }
  const isRequest = direction === 'request';
  const [sender, receiver] = isRequest
    ? [released, current]
    : [current, released];
  return listVariants(sender).flatMap(sent => {
    const candidates = listVariants(receiver)
      .filter(accepted => accepted.type === sent.type)
      .map(accepted =>
        isRequest
          ? compareVariants(sent, accepted, direction, path)
          : compareVariants(accepted, sent, direction, path),
      );
    return (
      minBy<string[]>(candidates, breaks => breaks.length) ?? [
        `${path}: unknown type ${sent.type}`,
      ]
    );
  });
}

const getJsonSchema = message =>
  message?.content?.['application/json']?.schema ?? {};

/** An operation's query, body and bearer token as one object schema. */
function buildRequestSchema({ parameters = [], requestBody, security = [] }) {
  const parts = [
    ...parameters.filter(parameter => parameter.in !== 'path'),
    ...(requestBody
      ? [{ ...requestBody, name: 'body', schema: getJsonSchema(requestBody) }]
      : []),
    {
      name: 'authorization',
      schema: {},
      required: security.length > 0 && security.every(entry => entry.bearer),
    },
  ];
  return {
    type: 'object',
    properties: Object.fromEntries(parts.map(part => [part.name, part.schema])),
    required: parts.filter(part => part.required).map(part => part.name),
  };
}

/** By method and path. The names of path parameters are no part of a request, so they read `:`. */
function indexOperations(document) {
  return new Map<string, any>(
    Object.entries(inlineReferences(document)).flatMap(([path, operations]) =>
      Object.entries(operations).map(([method, operation]): [string, any] => [
        `${method.toUpperCase()} ${path.replace(/\{\w+\}/g, ':')}`,
        operation,
      ]),
    ),
  );
}

function compareOperations(released, current, route: string): string[] {
  if (!current) {
    return [`${route}: removed`];
  }
  const addedStatuses = difference(
    Object.keys(current.responses),
    Object.keys(released.responses),
  );
  return [
    ...compareSchemas(
      buildRequestSchema(released),
      buildRequestSchema(current),
      'request',
      `${route} request`,
    ),
    ...Object.entries(released.responses).flatMap(([status, reply]) =>
      compareSchemas(
        getJsonSchema(reply),
        current.responses[status] && getJsonSchema(current.responses[status]),
        'reply',
        `${route} ${status}`,
      ),
    ),
    ...addedStatuses.map(status => `${route}: unknown status ${status}`),
  ];
}

/** The differences between two OpenAPI documents that can fail a client of the released one. */
export function listApiBreaks(releasedDocument, currentDocument): string[] {
  const currentOperations = indexOperations(currentDocument);
  return uniq(
    [...indexOperations(releasedDocument)].flatMap(([route, operation]) =>
      compareOperations(operation, currentOperations.get(route), route),
    ),
  );
}
