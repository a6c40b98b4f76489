import { accountEndpoints, partnerEndpoints, partnerFieldsSchema } from '@wagabout/contract';
import type { Partner, PartnerFields } from '@wagabout/contract';
import { z } from 'zod';
import { useEditor, type Editor } from '@/hooks/forms/use-editor';
import { useWrite } from '@/hooks/server/use-write';
import { EVENT_READS } from '@/lib/cache/outdated-reads';

const schema = partnerFieldsSchema.extend({
  website: z
    .string()
    .transform((typed) => typed.trim() || null)
    .pipe(partnerFieldsSchema.shape.website),
});

export function usePartnerEditor(partner: Partner): Editor<z.input<typeof schema>, PartnerFields> {
  const update = useWrite(partnerEndpoints.update, [
    partnerEndpoints.get,
    accountEndpoints.get,
    ...EVENT_READS,
  ]);
  return useEditor({
    schema,
    defaults: { ...partner, website: partner.website ?? '' },
    save: (_fields, { changes }) => update({ params: { id: partner.id }, body: changes }),
  });
}
