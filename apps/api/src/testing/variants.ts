import { mapValues } from 'es-toolkit';
import * as fc from 'fast-check';
import { UNKNOWN_ID, oddDate, oddInstant, oddNumber, oddText } from './odd-values.ts';

const illFormed = fc.oneof(
  fc.constant(undefined),
  oddText,
  oddNumber,
  fc.jsonValue({ maxDepth: 2 }),
);

const someId = fc.constant(UNKNOWN_ID);

/** The sort keys that lists use. */
const sortKey = fc.oneof(
  fc.tuple(oddInstant, someId),
  fc.tuple(fc.boolean(), oddInstant, someId),
  fc.tuple(oddNumber, someId),
  fc.tuple(oddText, someId),
  fc.tuple(fc.array(oddNumber, { maxLength: 4 }), someId),
  fc.tuple(fc.constant('going'), oddNumber),
  fc.record({ after: oddNumber, before: oddNumber }, { requiredKeys: [] }),
);

/** Fields that hold more than their schema, a string, shows. */
const PACKED_FIELDS = {
  cursor: sortKey.map((key) => Buffer.from(JSON.stringify(key)).toString('base64url')),
  bbox: fc.array(oddNumber, { minLength: 4, maxLength: 4 }).map(String),
};

/** Extremes of the type that a JSON Schema describes. */
function wellFormed(shape, ids) {
  const of = (inner) => wellFormed(inner, ids);
  if (shape.anyOf) return fc.oneof(...shape.anyOf.map(of));
  if (shape.enum) return fc.constantFrom(...shape.enum);

  const formats = {
    uuid: fc.constantFrom(UNKNOWN_ID, ...ids),
    date: oddDate,
    'date-time': oddInstant,
  };
  const types = {
    null: () => fc.constant(null),
    boolean: () => fc.boolean(),
    number: () => oddNumber,
    integer: () => oddNumber.map(Math.round),
    string: () => formats[shape.format] ?? oddText,
    object: () => fc.record(mapValues(shape.properties, of)),
    array: () =>
      fc.oneof(
        fc.array(of(shape.items), { maxLength: 3 }),
        of(shape.items).map((item) => [item, item]),
      ),
  };
  return fc.oneof(...[shape.type ?? 'string'].flat().map((type) => types[type]()));
}

/**
 * For each field of each part of a request, changes `{ part, field, value }` that give it an
 * extreme or an ill-formed value. `ids` are those of real records.
 */
export function changesTo(schemas, ids) {
  return Object.entries(schemas).flatMap(([part, schema]) => {
    const { properties = {} } = schema?.toJSONSchema({ io: 'input', unrepresentable: 'any' }) ?? {};
    return Object.entries(properties).map(([field, shape]) =>
      fc
        .oneof({ weight: 4, arbitrary: PACKED_FIELDS[field] ?? wellFormed(shape, ids) }, illFormed)
        .map((value) => ({ part, field, value })),
    );
  });
}

export function withChanges(request, changes) {
  const changed = structuredClone(request);
  for (const { part, field, value } of changes)
    changed[part] = { ...changed[part], [field]: value };
  return changed;
}
