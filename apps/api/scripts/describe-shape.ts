import * as contract from '@wagabout/contract';
import { pascalCase } from 'es-toolkit';
import { z } from 'zod';

type JsonSchema = z.core.JSONSchema.JSONSchema;

export interface ShapeWriter {
  /** The schema as a TypeScript type. A shape that is exported or has a title goes by its name. */
  write(schema: z.ZodType, side: 'input' | 'output'): string;
  /** What each name used so far stands for. */
  definitions(): string[];
}

const names = new Map<unknown, string>(
  Object.entries(contract)
    .filter(([, value]) => value instanceof z.ZodObject || value instanceof z.ZodEnum)
    .map(([name, schema]) => [schema, pascalCase(name.replace(/Schema$/, ''))]),
);

const PAGE_SHAPE = '{ items: Item[]; nextCursor: string | null }';

export function createShapeWriter(): ShapeWriter {
  const used = new Map([['Page<Item>', PAGE_SHAPE]]);

  function spellOut(schema: JsonSchema): string {
    const options = schema.anyOf ?? schema.oneOf;
    if (options) return options.map(refer).join(' | ');
    if (schema.enum) return schema.enum.map((value) => JSON.stringify(value)).join(' | ');
    if (schema.const !== undefined) return JSON.stringify(schema.const);
    if (schema.items) return `(${refer(schema.items as JsonSchema)})[]`;
    if (schema.format) return pascalCase(schema.format);
    if (!schema.properties) return [schema.type ?? 'unknown'].flat().join(' | ');

    const { items, nextCursor } = schema.properties;
    if (nextCursor) return `Page<${refer((items as JsonSchema).items as JsonSchema)}>`;

    const fields = Object.entries(schema.properties).map(
      ([name, field]) =>
        `${name}${schema.required?.includes(name) ? '' : '?'}: ${refer(field as JsonSchema)}`,
    );
    return `{ ${fields.join('; ')} }`;
  }

  function refer(schema: JsonSchema): string {
    if (!schema.title) return spellOut(schema);
    used.set(schema.title, spellOut(schema));
    return schema.title;
  }

  return {
    write: (schema, io) =>
      refer(
        z.toJSONSchema(schema, {
          io,
          unrepresentable: 'any',
          override({ zodSchema, jsonSchema }) {
            jsonSchema.title = names.get(zodSchema) ?? jsonSchema.title;
          },
        }),
      ),
    definitions: () => [...used].map(([name, shape]) => `type ${name} = ${shape}\n`).sort(),
  };
}
