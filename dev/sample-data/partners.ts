import { editPartner } from '@wagabout/api/partners/partners';
import type { Context } from '@wagabout/api/platform/context';
import { actAs, uploadArt } from './acting.ts';

const PAGES = [
  {
    editor: 'Dana',
    logo: 'labrador',
    description: 'Foster-based rescue finding homes for Central Texas dogs.',
    website: 'https://rescue.example/',
  },
  {
    editor: 'Morgan',
    logo: 'golden-retriever',
    description: 'Walks and get-togethers from the people who make Wagabout.',
    website: null,
  },
];

export async function addPartnerPages(context: Context): Promise<void> {
  for (const { editor, logo, ...fields } of PAGES) {
    const staff = await actAs(context, editor);
    const logoKey = await uploadArt(context, staff, logo);
    if (staff.partnerId) await editPartner(context, staff, staff.partnerId, { ...fields, logoKey });
  }
}
