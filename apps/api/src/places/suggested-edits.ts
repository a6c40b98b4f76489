import type {
  Page,
  PageQuery,
  PlaceDetail,
  SuggestedEdit,
  SuggestedEditFields,
} from '@wagabout/contract';
import { isEqual } from 'es-toolkit';
import { loadGazetteer } from '../geocoding/gazetteer.ts';
import { recordStaffAction } from '../moderation/staff-actions.ts';
import { notify } from '../notifications/notify.ts';
import { inTransaction, type Context } from '../platform/context.ts';
import { readTimeCursor, toPage } from '../platform/database/paging.ts';
import { conflict, invalid, notFound } from '../platform/errors.ts';
import type { Viewer } from '../platform/viewer.ts';
import { lockPlace, type PlaceRow } from './place-queries.ts';
import { toPlace } from './place-rows.ts';
import { applyChanges, requireVisible, toPlaceDetail } from './places.ts';
import {
  closeOpenEdits,
  insertEdit,
  selectEdit,
  selectOpenEdits,
  type EditRow,
  type QueuedEditRow,
} from './suggested-edit-queries.ts';

function ifChanged<Value>(current: Value, suggested: Value | undefined): Value | null {
  return suggested === undefined || isEqual(current, suggested) ? null : suggested;
}

function onceAccepted(
  place: PlaceRow,
  edit: Pick<EditRow, 'policy' | 'amenities'>,
): Required<SuggestedEditFields> {
  const { policy, amenities } = toPlace({
    ...place,
    policy: edit.policy ?? place.policy,
    amenities: edit.amenities ?? place.amenities,
  });
  return { policy, amenities };
}

function toSuggestedEdit(row: QueuedEditRow): SuggestedEdit {
  return {
    id: row.editId,
    place: toPlace(row),
    ...onceAccepted(row, { policy: row.suggestedPolicy, amenities: row.suggestedAmenities }),
    author: row.author,
    createdAt: row.suggestedAt.toISOString(),
  };
}

export function suggestEdit(
  context: Context,
  viewer: Viewer,
  placeId: string,
  fields: SuggestedEditFields,
): Promise<{ id: string }> {
  return inTransaction(context, async ({ db, clock }) => {
    const place = requireVisible(viewer, await lockPlace(db, placeId));
    const policy = ifChanged(place.policy, fields.policy);
    const amenities = ifChanged(place.amenities, fields.amenities);
    if (policy === null && amenities === null) {
      throw invalid({ policy: 'Change the pet policy or the amenities first.' });
    }
    const key = { placeId, authorId: viewer.id };
    await closeOpenEdits(db, key, 'replaced');
    return insertEdit(db, { ...key, policy, amenities, createdAt: clock.now() });
  });
}

export async function listSuggestedEdits(
  { db }: Context,
  { cursor }: PageQuery,
): Promise<Page<SuggestedEdit>> {
  const rows = await selectOpenEdits(db, readTimeCursor(cursor));
  return toPage(rows, toSuggestedEdit, (row) => [row.suggestedAt, row.editId]);
}

async function settleEdit(
  context: Context,
  viewer: Viewer,
  id: string,
  status: 'accepted' | 'declined',
): Promise<{ edit: EditRow; place: PlaceRow }> {
  const { db } = context;
  const edit = await selectEdit(db, id);
  if (!edit) throw notFound('This suggestion isn’t here anymore.');
  const place = requireVisible(viewer, await lockPlace(db, edit.placeId));
  if ((await closeOpenEdits(db, { id }, status)) === 0) {
    throw conflict('This suggestion has already been settled.', 'settled');
  }
  await recordStaffAction(context, viewer, `edit_${status}`, { title: place.name });
  return { edit, place };
}

export async function acceptEdit(
  context: Context,
  viewer: Viewer,
  id: string,
): Promise<PlaceDetail> {
  const gazetteer = await loadGazetteer();
  return inTransaction(context, async (context) => {
    const { edit, place } = await settleEdit(context, viewer, id, 'accepted');
    const row = await applyChanges(context, gazetteer, place, onceAccepted(place, edit));
    await notify(context, {
      to: [edit.authorId],
      kind: 'moderation',
      title: 'Your edit is on the map',
      body: `Thanks for keeping ${place.name} up to date.`,
      subject: { type: 'place', id: place.id },
    });
    return toPlaceDetail(context, viewer, row);
  });
}

export function declineEdit(context: Context, viewer: Viewer, id: string): Promise<void> {
  return inTransaction(context, async (context) => {
    await settleEdit(context, viewer, id, 'declined');
  });
}
