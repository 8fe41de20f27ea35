import { dequal } from 'dequal';

/** Returns the fields of `current` whose values differ from those in `initial`. */
export function getChangedFields<Fields extends object>(initial: Fields, current: Fields): Partial<Fields> {
  const changes: Partial<Fields> = {};
  for (const name in current) {
    if (!dequal(initial[name], current[name])) changes[name] = current[name];
  }
  return changes;
}
