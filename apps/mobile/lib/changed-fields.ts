import { pickBy } from 'es-toolkit/object/pickBy';
import { isEqual } from 'es-toolkit/predicate/isEqual';

export function changedFields<Fields extends object>(
  before: Partial<NoInfer<Fields>>,
  after: Fields,
): Partial<Fields> {
  return pickBy(after, (value, field) => !isEqual(value, before[field as keyof Fields]));
}
