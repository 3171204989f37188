// Short forms for the JSON schemas that routes declare.

export const text = { type: 'string' };
export const integer = { type: 'integer' };
export const number = { type: 'number' };
export const flag = { type: 'boolean' };
export const id = { type: 'string', minLength: 1, maxLength: 100 };
export const date = { type: 'string', description: 'YYYY-MM-DD' };
export const instant = { type: 'string', description: 'ISO 8601 in UTC' };
export const anyObject = { type: 'object', additionalProperties: true };
export const noContent = { 204: { type: 'null', description: 'Done' } };

export const oneOf = (values) => ({ type: 'string', enum: values });
export const textUpTo = (maxLength, minLength = 0) => ({ type: 'string', minLength, maxLength });
export const arrayOf = (items) => ({ type: 'array', items });
export const object = (properties, required = []) => ({ type: 'object', properties, required });

export const nullable = (schema) => ({
  ...schema,
  type: [schema.type, 'null'],
  ...(schema.enum && { enum: [...schema.enum, null] }),
});

export const listOf = (item, more = {}) =>
  object({ items: arrayOf(item), nextCursor: nullable(text), ...more });

export const idParams = object({ id }, ['id']);

export const pageQuery = (usual, most, more = {}) =>
  object({
    cursor: textUpTo(8000),
    limit: { type: 'integer', minimum: 1, maximum: most, default: usual },
    ...more,
  });
