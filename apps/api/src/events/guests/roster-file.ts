import type { GuestResponse } from '@wagabout/contract';
import { stringify } from 'csv-stringify/sync';
import type { Context } from '../../platform/context.ts';
import type { FileReply } from '../../platform/http/route.ts';
import type { Viewer } from '../../platform/viewer.ts';
import { findManagedEvent } from '../access.ts';
import { EVERY_RESPONSE } from '../notices.ts';
import { selectRoster } from './roster-queries.ts';

const ANSWER_LABELS: Record<GuestResponse, string> = {
  going: 'Going',
  maybe: 'Maybe',
  waitlisted: 'Waitlist',
  pending: 'Unanswered',
  no: 'No',
};

export async function getRosterFile(
  context: Context,
  viewer: Viewer,
  id: string,
): Promise<FileReply> {
  await findManagedEvent(context, viewer, id);

  const rows = await selectRoster(context.db, viewer.id, id, { responses: EVERY_RESPONSE });
  const records = rows.map((row) => [
    row.displayName,
    row.dogs.map((dog) => dog.name).join(', '),
    ANSWER_LABELS[row.response],
    row.checkedIn ? 'Yes' : 'No',
  ]);
  return {
    content: stringify([['Name', 'Dogs', 'Answer', 'Checked in'], ...records], {
      // Excel reads a file as UTF-8 only when it starts with the byte order mark.
      bom: true,
      escape_formulas: true,
      quoted: true,
      record_delimiter: 'windows',
    }),
    headers: { 'content-disposition': 'attachment; filename="attendees.csv"' },
  };
}
