import { placeEndpoints, suggestedEditFieldsSchema } from '@wagabout/contract';
import type { Place, SuggestedEditFields } from '@wagabout/contract';
import { useTranslation } from 'react-i18next';
import { useOverlays } from '@/hooks/app/use-overlays';
import { useEditor, type Editor } from '@/hooks/forms/use-editor';
import { useWrite } from '@/hooks/server/use-write';
import { QUEUE_READS } from '@/lib/cache/outdated-reads';

export function useSuggestionEditor({ id, policy, amenities }: Place): Editor<SuggestedEditFields> {
  const { t } = useTranslation();
  const { toast } = useOverlays();
  const suggest = useWrite(placeEndpoints.suggestEdit, QUEUE_READS);

  return useEditor({
    schema: suggestedEditFieldsSchema,
    defaults: { policy, amenities },
    draftName: `suggestion:${id}`,
    async save(body, { claimKey }) {
      await suggest({ params: { id }, body }, claimKey);
      toast(t('places.suggestion.sent'));
    },
  });
}
