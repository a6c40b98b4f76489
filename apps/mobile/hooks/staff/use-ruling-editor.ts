import { moderationEndpoints, rulingSchema, suspensionEndpoints } from '@wagabout/contract';
import type { Ruling } from '@wagabout/contract';
import { useTranslation } from 'react-i18next';
import { useOverlays } from '@/hooks/app/use-overlays';
import { useEditor, type Editor } from '@/hooks/forms/use-editor';
import { useWrite } from '@/hooks/server/use-write';
import { RULING_READS } from '@/lib/cache/outdated-reads';
import { outcomeOf, type RulingCase } from '@/lib/staff/ruling-case';

export function useRulingEditor(subject: RulingCase): Editor<Ruling> {
  const { t } = useTranslation();
  const { toast } = useOverlays();
  const uphold = useWrite(moderationEndpoints.uphold, RULING_READS);
  const removePlace = useWrite(moderationEndpoints.removePlace, RULING_READS);
  const suspend = useWrite(suspensionEndpoints.suspend, RULING_READS);

  function rule(body: Ruling): Promise<void> {
    if ('owner' in subject) return suspend({ params: { id: subject.owner.id }, body });
    if ('place' in subject) {
      const status = subject.place.status === 'verified' ? 'verified' : 'pending';
      return removePlace({ params: { id: subject.place.id }, body: { ...body, status } });
    }
    const { targetType, id } = subject.flagged;
    return uphold({ params: { targetType, id }, body });
  }

  return useEditor({
    schema: rulingSchema,
    defaults: { reason: '', suspend: false },
    async save(ruling) {
      await rule(ruling);
      const { kind, name } = outcomeOf(subject, ruling.suspend);
      toast(t(`staff.ruling.${kind}.done`, { name }));
    },
  });
}
