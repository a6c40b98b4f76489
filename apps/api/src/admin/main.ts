import { Command } from 'commander';
import { collectNewsCommand } from './collect-news.ts';
import { findUserCommand } from './find-user.ts';
import { grantRoleCommand } from './grant-role.ts';
import { importAddressesCommand } from './import-addresses.ts';
import { importPlacesCommand } from './import-places.ts';

const program = new Command('npm run admin --')
  .description('Commands for whoever runs a Wagabout server.')
  .addCommand(findUserCommand)
  .addCommand(grantRoleCommand)
  .addCommand(importPlacesCommand)
  .addCommand(importAddressesCommand)
  .addCommand(collectNewsCommand);

function explain({ code, message }: NodeJS.ErrnoException): string {
  if (code?.startsWith('Z_')) return `The gzip file is damaged or cut short (${message}).`;
  // A refused connection to `localhost` has a code and no message.
  return message || String(code);
}

await program.parseAsync().catch((error: Error) => program.error(`error: ${explain(error)}`));
