import fc from 'fast-check';
import type { JsonSchema } from '../support/openApi.ts';

export interface GeneratorContext {
  schemas: Record<string, JsonSchema>;
  /** Values that pass the reference checks, by field name, so that a request gets past them. */
  knownValues: Record<string, unknown[]>;
}

export const SEED = Number(process.env.FUZZ_SEED ?? 1);
export const RUN_COUNT = Number(process.env.FUZZ_RUN_COUNT ?? 20);

const MALFORMED_VALUES: unknown[] = [
  ...[
    '',
    ' ',
    '\0',
    'a\0b',
    '\ud800',
    'ab\udfff',
    '%',
    '\\',
    "'",
    '\r\nBcc: x',
    '__proto__',
    'ß'.repeat(90),
    'x'.repeat(3000),
  ],
  ...['0000-00-00', '2077-02-30', '0001-01-01T00:00:00Z', '9999-12-31T23:59:59.999-23:59'],
  ...[-1, 0, 0.5, 2 ** 31, 2 ** 53, 1e308, true, null, [], [null], {}, { set: 1 }, { toString: 1 }],
];

export const malformedValue: fc.Arbitrary<unknown> = fc.oneof(
  { weight: 4, arbitrary: fc.constantFrom(...MALFORMED_VALUES) },
  fc.string({ unit: 'binary' }),
  fc.jsonValue({ maxDepth: 2 }),
);

const instant = fc
  .date({ min: new Date('2076-12-01'), max: new Date('2077-02-01'), noInvalidDate: true })
  .map((date) => date.toISOString());

function generateString({ format, pattern }: JsonSchema): fc.Arbitrary<string> {
  if (format === 'uuid') return fc.uuid();
  if (format === 'date-time') return instant;
  if (format === 'date') return instant.map((text) => text.slice(0, 10));
  if (format === 'email') return fc.nat().map((number) => `member${number}@test.example`);
  if (pattern) return fc.stringMatching(new RegExp(pattern));
  return fc.string({ minLength: 2, maxLength: 20, unit: 'grapheme' });
}

function generateValid(schema: JsonSchema, context: GeneratorContext): fc.Arbitrary<unknown> {
  const { $ref, type, properties = {}, minimum = 0, maximum = 1000 } = schema;
  if ($ref) return generateValid(context.schemas[$ref.split('/').at(-1) ?? ''] ?? {}, context);
  if ('const' in schema) return fc.constant(schema.const);
  if (schema.enum) return fc.constantFrom(...schema.enum);
  const variants =
    schema.anyOf ??
    schema.oneOf ??
    (Array.isArray(type) && type.map((name) => ({ ...schema, type: name })));
  if (variants) return fc.oneof(...variants.map((variant) => generateValid(variant, context)));

  switch (type) {
    case 'object': {
      const fields = Object.entries(properties).map(([name, property]) => [
        name,
        generateValue(property, context, name),
      ]);
      return fc.record<Record<string, unknown>, string>(Object.fromEntries(fields), {
        requiredKeys: schema.required ?? [],
      });
    }
    case 'array':
      return fc.array(generateValue(schema.items ?? {}, context), { maxLength: 4 });
    case 'string':
      return generateString(schema);
    case 'integer':
    case 'number':
      return fc.integer({ min: minimum, max: maximum });
    case 'boolean':
      return fc.boolean();
    default:
      return fc.constant(null);
  }
}

/** Follows `schema`, except that about one value in eight, at any depth, is malformed. */
export function generateValue(
  schema: JsonSchema,
  context: GeneratorContext,
  fieldName = '',
): fc.Arbitrary<unknown> {
  const knownValues = context.knownValues[fieldName];
  const valid = knownValues ? fc.constantFrom(...knownValues) : generateValid(schema, context);
  return fc.oneof({ weight: 7, arbitrary: valid }, malformedValue);
}
