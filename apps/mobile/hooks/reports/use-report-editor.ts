import { ALERT_RADIUS_KM, reportEndpoints } from '@wagabout/contract';
import type { Dog, ReportFields } from '@wagabout/contract';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useOverlays } from '@/hooks/app/use-overlays';
import { useStack } from '@/hooks/app/use-stack';
import { useMyDogs } from '@/hooks/dogs/use-my-dogs';
import { useEditor, type Editor } from '@/hooks/forms/use-editor';
import { useWhereabouts } from '@/hooks/map/use-origin';
import { useWrite } from '@/hooks/server/use-write';
import { REPORT_READS } from '@/lib/cache/outdated-reads';
import { blankReportForm, reportFormSchema, type ReportForm } from '@/lib/reports/report-form';
import { describeDog } from '@/lib/reports/report-words';

export interface ReportEditor extends Editor<ReportForm, ReportFields> {
  type: ReportFields['type'];
  dogs: Dog[];
  /** The owner's dog that the form was filled in from. */
  dog: Dog | undefined;
  /** Changes when a photo is filled in, which the photo field must start over to show. */
  photoFieldKey: number;
  setType(type: ReportFields['type']): void;
  fillFrom(dog: Dog | undefined): void;
}

export function useReportEditor(): ReportEditor {
  const { t } = useTranslation();
  const { toast } = useOverlays();
  const stack = useStack();
  const dogs = useMyDogs().data ?? [];
  const here = useWhereabouts();
  const [photoFieldKey, setPhotoFieldKey] = useState(0);
  const postReport = useWrite(reportEndpoints.create, REPORT_READS);

  const editor = useEditor({
    schema: reportFormSchema,
    defaults: blankReportForm(here),
    draftName: 'report',
    save: (body, { claimKey }) => postReport({ body }, claimKey),
    onSaved({ id }) {
      stack.replace('ReportDetail', { reportId: id });
      toast(t('reports.editor.posted', { km: ALERT_RADIUS_KM }));
    },
  });
  const { form } = editor;
  const [type, dogId] = useWatch({ control: form.control, name: ['type', 'dogId'] });
  const dog = dogs.find(({ id }) => id === dogId);

  /** Leaves alone what the owner typed or picked themselves. */
  function fill(name: 'photoKey' | 'description', previous: string | undefined, next = ''): void {
    const current = form.getValues(name);
    if (current && current !== previous) return;
    form.setValue(name, next, { shouldDirty: true, shouldValidate: next !== '' });
    if (name === 'photoKey') setPhotoFieldKey(photoFieldKey + 1);
  }

  function fillFrom(next: Dog | undefined): void {
    fill('photoKey', dog?.photoKeys[0], next?.photoKeys[0]);
    fill('description', dog && describeDog(dog), next && describeDog(next));
    form.setValue('dogId', next?.id ?? null, { shouldDirty: true });
  }

  function setType(next: ReportFields['type']): void {
    form.setValue('type', next);
    if (next === 'found') fillFrom(undefined);
  }

  return { ...editor, type, dogs, dog, photoFieldKey, setType, fillFrom };
}
