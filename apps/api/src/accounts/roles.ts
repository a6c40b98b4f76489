import type { Role } from '@wagabout/contract';
import { upsertPartner } from '../partners/partner-queries.ts';
import { inTransaction, type Context } from '../platform/context.ts';
import { invalid, notFound } from '../platform/errors.ts';
import { updateUser } from './account-queries.ts';

const OPERATOR_NAME = 'Wagabout';

export function isOperatorName(name: string): boolean {
  return name.toLowerCase() === OPERATOR_NAME.toLowerCase();
}

function organizationNameFor(role: Role, partnerName = ''): string | undefined {
  if (role === 'owner') return undefined;
  if (role === 'staff') return OPERATOR_NAME;

  const name = partnerName.trim();
  if (name === '' || isOperatorName(name)) {
    throw invalid({ partner: 'Name the charity that this partner works for.' });
  }
  return name;
}

/** Operators do this from the command line. No route does. */
export function grantRole(
  context: Pick<Context, 'db'>,
  userId: string,
  role: Role,
  partnerName?: string,
): Promise<void> {
  return inTransaction(context, async ({ db }) => {
    const name = organizationNameFor(role, partnerName);
    const partnerId = name ? await upsertPartner(db, name, role) : null;
    const user = await updateUser(db, userId, { role, partnerId });
    if (!user) throw notFound('No account has this id.');
  });
}
