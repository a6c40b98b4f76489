import { safetyEndpoints } from '@wagabout/contract';
import { useTranslation } from 'react-i18next';
import { useOverlays } from '@/hooks/app/use-overlays';
import { useEditor, type Editor } from '@/hooks/forms/use-editor';
import { useWrite } from '@/hooks/server/use-write';
import { PLACE_READS, QUEUE_READS } from '@/lib/cache/outdated-reads';
import type { Routes } from '@/lib/routes';
import { flagFormSchema, toReasonText, type FlagForm } from '@/lib/safety/flag-form';

export function useFlagEditor(target: Routes['FlagEditor']): Editor<FlagForm> {
  const { t } = useTranslation();
  const { toast } = useOverlays();
  // Enough flags take a place off the map.
  const outdated = target.targetType === 'place' ? PLACE_READS : QUEUE_READS;
  const raiseFlag = useWrite(safetyEndpoints.flag, outdated);

  return useEditor({
    schema: flagFormSchema,
    defaults: { note: '' },
    async save(form) {
      await raiseFlag({ body: { ...target, reason: toReasonText(form) } });
      toast(t('safety.flag.sent'));
    },
  });
}
