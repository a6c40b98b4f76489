import type { Role } from '@wagabout/contract';
import { sql } from 'kysely';
import type { Database } from '../platform/database/connection.ts';

export interface FoundUser {
  id: string;
  displayName: string;
  homeCity: string | null;
  role: Role;
  createdAt: Date;
  dogNames: string[];
}

export function selectUsersNamed(db: Database, name: string, limit: number): Promise<FoundUser[]> {
  return db
    .selectFrom('users')
    .select(['id', 'displayName', 'homeCity', 'role', 'createdAt'])
    .select(sql<string[]>`array(select name from dogs where owner_id = users.id)`.as('dogNames'))
    .where(sql<boolean>`strpos(lower(display_name), lower(${name})) > 0`)
    .orderBy('createdAt', 'desc')
    .limit(limit)
    .execute();
}
