import {
  placeEndpoints,
  placeFieldsSchema,
  type Place,
  type PlaceFields,
} from '@wagabout/contract';
import { useTranslation } from 'react-i18next';
import { useOverlays } from '@/hooks/app/use-overlays';
import { useStack } from '@/hooks/app/use-stack';
import { useEditor, type Editor } from '@/hooks/forms/use-editor';
import { useWrite } from '@/hooks/server/use-write';
import { PLACE_READS } from '@/lib/cache/outdated-reads';
import { useDuplicateCheck, type Duplicate } from './use-duplicate-check';

const NEW_PLACE = { name: '', address: '', policy: '', amenities: [] };

interface PlaceEditor extends Editor<PlaceFields> {
  duplicate: Duplicate | undefined;
}

export function usePlaceEditor(place: Place | undefined): PlaceEditor {
  const { t } = useTranslation();
  const stack = useStack();
  const { toast } = useOverlays();
  const createPlace = useWrite(placeEndpoints.create, PLACE_READS);
  const updatePlace = useWrite(placeEndpoints.update, PLACE_READS);

  function showAdded({ id }: Place): void {
    toast(t('places.editor.added'));
    stack.replace('PlaceDetail', { placeId: id });
  }

  const editor = useEditor({
    schema: placeFieldsSchema,
    defaults: place ?? NEW_PLACE,
    draftName: `place:${place?.id ?? 'new'}`,
    save: (body, { changes, claimKey }) =>
      place
        ? updatePlace({ params: { id: place.id }, body: changes })
        : createPlace({ body }, claimKey),
    onSaved: place ? undefined : showAdded,
  });
  const { duplicate, maySave } = useDuplicateCheck(editor.form.control, place?.id);

  async function submit(): Promise<void> {
    if (await maySave()) await editor.submit();
  }

  return { ...editor, submit, duplicate };
}
