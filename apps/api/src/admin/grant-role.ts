import { idSchema, roleSchema, type Role } from '@wagabout/contract';
import { Argument, Command } from 'commander';
import { grantRole } from '../accounts/roles.ts';
import { parseOrRefuse } from '../platform/errors.ts';
import { withDatabase } from './with-database.ts';

export const grantRoleCommand = new Command('grant-role')
  .description('make an account staff, a charity partner, or an owner again')
  .argument('<userId>', 'the id that find-user prints')
  .addArgument(new Argument('<role>', 'the new role').choices(roleSchema.options))
  .option('--partner <name>', 'the charity that a partner works for')
  .action(async (userId: string, role: Role, { partner }: { partner?: string }) => {
    const id = parseOrRefuse(idSchema, userId, 'userId');
    if (role === 'partner' && !partner) throw new Error('Name the charity with --partner.');
    if (role !== 'partner' && partner)
      throw new Error('--partner goes only with the partner role.');

    await withDatabase((context) => grantRole(context, id, role, partner));
    console.log(`${id} now has the role ${role}.`);
  });
