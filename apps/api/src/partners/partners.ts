import type { Partner, PartnerFields } from '@wagabout/contract';
import { isOperatorName } from '../accounts/roles.ts';
import { recordStaffAction } from '../moderation/staff-actions.ts';
import { requireOwnPhotos } from '../photos/photos.ts';
import { inTransaction, type Context } from '../platform/context.ts';
import { forbidden, invalid, notFound } from '../platform/errors.ts';
import { canActFor, type Viewer } from '../platform/viewer.ts';
import { requireDecentWords } from '../safety/word-filter.ts';
import { isNameOfAnother, selectPartner, updatePartner } from './partner-queries.ts';

export async function getPartner({ db }: Context, viewer: Viewer, id: string): Promise<Partner> {
  const row = await selectPartner(db, id);
  if (!row) throw notFound('This partner isn’t on Wagabout.');
  return { ...row, canEdit: canActFor(viewer, id) };
}

async function checkNewName({ db }: Context, partner: Partner, name: string): Promise<void> {
  requireDecentWords({ name });
  if (partner.isOperator) throw invalid({ name: 'Wagabout’s own name can’t be changed.' });
  if (isOperatorName(name) || (await isNameOfAnother(db, partner.id, name))) {
    throw invalid({ name: 'Another organization has this name.' });
  }
}

export function editPartner(
  context: Context,
  viewer: Viewer,
  id: string,
  changes: Partial<PartnerFields>,
): Promise<Partner> {
  return inTransaction(context, async (context) => {
    const partner = await getPartner(context, viewer, id);
    if (!partner.canEdit) throw forbidden('Only this organization’s staff can do this.');

    const { name, logoKey } = changes;
    if (name && name !== partner.name) await checkNewName(context, partner, name);
    if (logoKey && logoKey !== partner.logoKey) {
      await requireOwnPhotos(context.db, viewer.id, [logoKey], 'logoKey');
    }
    await updatePartner(context.db, id, changes);
    await recordStaffAction(context, viewer, 'partner_edited', { title: name ?? partner.name });
    return { ...partner, ...changes };
  });
}
