import type { Dog, DogFilters } from '@wagabout/contract';
import { sql, type RawBuilder } from 'kysely';
import { isAnyOf } from '../platform/database/expressions.ts';

type Traits = Pick<Dog, 'size' | 'energy'>;

export function passesFilters({ size, energy }: DogFilters): RawBuilder<boolean> {
  return sql`(${size.length > 0 ? isAnyOf('size', size) : sql`true`}
    and ${energy.length > 0 ? isAnyOf('energy', energy) : sql`true`})`;
}

/** True of a dog that has both in common with one of these. */
export function sharesSizeAndEnergy(dogs: Traits[]): RawBuilder<boolean> {
  const likenesses = dogs.map(({ size, energy }) => sql`size = ${size} and energy = ${energy}`);
  return sql`(${sql.join(likenesses, sql` or `)})`;
}

export function sharesSizeOrEnergy(dogs: Traits[]): RawBuilder<boolean> {
  const likenesses = dogs.map(({ size, energy }) => sql`size = ${size} or energy = ${energy}`);
  return sql`(${sql.join(likenesses, sql` or `)})`;
}
