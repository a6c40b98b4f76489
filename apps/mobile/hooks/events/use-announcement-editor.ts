import {
  announcementEndpoints,
  announcementFieldsSchema,
  type Announcement,
} from '@wagabout/contract';
import { useEditor, type Editor } from '@/hooks/forms/use-editor';
import { useWrite } from '@/hooks/server/use-write';

export function useAnnouncementEditor(eventId: string): Editor<Pick<Announcement, 'text'>> {
  const announce = useWrite(announcementEndpoints.create, [announcementEndpoints.list]);

  return useEditor({
    schema: announcementFieldsSchema,
    defaults: { text: '' },
    draftName: `announcement:${eventId}`,
    save: (body, { claimKey }) => announce({ params: { id: eventId }, body }, claimKey),
  });
}
