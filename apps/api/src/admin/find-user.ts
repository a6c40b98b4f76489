import { Command } from 'commander';
import { selectUsersNamed, type FoundUser } from './user-queries.ts';
import { withDatabase } from './with-database.ts';

const MAX_SHOWN = 50;

function describe({ id, displayName, role, homeCity, dogNames, createdAt }: FoundUser): string {
  const dogs = dogNames.join(', ') || 'no dogs';
  const joined = `joined ${createdAt.toISOString()}`;
  return [id, displayName, role, homeCity ?? 'no city', dogs, joined].join('\t');
}

export const findUserCommand = new Command('find-user')
  .description('list the accounts with a display name, newest first')
  .argument('<name>', 'any part of the name')
  .action(async (name: string) => {
    const users = await withDatabase(({ db }) => selectUsersNamed(db, name.trim(), MAX_SHOWN + 1));
    if (users.length === 0) throw new Error(`No account has "${name}" in its name.`);

    for (const user of users.slice(0, MAX_SHOWN)) console.log(describe(user));
    if (users.length > MAX_SHOWN) console.error(`Only the newest ${MAX_SHOWN} are shown.`);
  });
