import * as z from 'zod';

type Encoder = (value: unknown) => unknown;

const SCALAR_TYPES = ['string', 'number', 'boolean', 'enum', 'literal', 'null'];

function createObjectEncoder(schema: z.ZodObject): Encoder {
  const fields = Object.entries(schema.shape).map(([name, fieldSchema]) => ({
    name,
    encode: createEncoder(fieldSchema),
  }));
  return (value) => {
    const encoded: Record<string, unknown> = {};
    for (const { name, encode } of fields) {
      encoded[name] = encode((value as Record<string, unknown>)[name]);
    }
    return encoded;
  };
}

/**
 * Returns a function with the result of `schema.encode`: cents become dollars,
 * and properties that `schema` does not declare are dropped. It skips the
 * validation, which for a loan costs more than the rest of the request.
 */
export function createEncoder(schema: z.ZodType): Encoder {
  if (SCALAR_TYPES.includes(schema.type)) {
    return (value) => value;
  }
  if (schema instanceof z.ZodCodec) {
    const { reverseTransform } = schema.def;
    return (value) => reverseTransform(value, { value, issues: [] });
  }
  if (schema instanceof z.ZodObject) {
    return createObjectEncoder(schema);
  }
  if (schema instanceof z.ZodArray) {
    const encodeItem = createEncoder(schema.element as z.ZodType);
    return (value) => (value as unknown[]).map(encodeItem);
  }
  if (
    schema instanceof z.ZodNullable ||
    schema instanceof z.ZodOptional ||
    schema instanceof z.ZodDefault
  ) {
    const encode = createEncoder(schema.unwrap() as z.ZodType);
    return (value) =>
      value === null || value === undefined ? value : encode(value);
  }
  return (value) => schema.encode(value);
}
