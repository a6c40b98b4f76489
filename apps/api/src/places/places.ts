import type { PlaceDetail, PlaceFields } from '@wagabout/contract';
import { subDays } from 'date-fns/subDays';
import { isEqual } from 'es-toolkit';
import { loadGazetteer, type Gazetteer } from '../geocoding/gazetteer.ts';
import { recordStaffAction } from '../moderation/staff-actions.ts';
import { inTransaction, type Context } from '../platform/context.ts';
import { conflict, forbidden, notFound, type Refusal } from '../platform/errors.ts';
import { isStaff, type Viewer } from '../platform/viewer.ts';
import { requireDecentWords } from '../safety/word-filter.ts';
import {
  deleteConfirmations,
  hasConfirmedSince,
  upsertConfirmation,
} from './confirmation-queries.ts';
import {
  insertPlace,
  lockPlace,
  selectPlace,
  updatePlace,
  type PlaceRow,
} from './place-queries.ts';
import { toPlace, toPlaceColumns } from './place-rows.ts';

const DAYS_BETWEEN_CONFIRMATIONS = 30;

export function placeNotFound(): Refusal {
  return notFound('This place isn’t on the map anymore.');
}

export function requireVisible(viewer: Viewer, row: PlaceRow | undefined): PlaceRow {
  if (row && (row.listed || isStaff(viewer))) return row;
  throw placeNotFound();
}

function canEdit(viewer: Viewer, row: PlaceRow): boolean {
  return isStaff(viewer) || (row.addedBy === viewer.id && row.status === 'pending');
}

async function canConfirm({ db, clock }: Context, viewer: Viewer, id: string): Promise<boolean> {
  const since = subDays(clock.now(), DAYS_BETWEEN_CONFIRMATIONS);
  return !(await hasConfirmedSince(db, id, viewer.id, since));
}

/** Staff are exempt, so that they can enter a real name which the filter mistakes. */
function checkName(viewer: Viewer, name: string | undefined): void {
  if (!isStaff(viewer)) requireDecentWords({ name });
}

export async function toPlaceDetail(
  context: Context,
  viewer: Viewer,
  row: PlaceRow,
): Promise<PlaceDetail> {
  return {
    ...toPlace(row),
    shareUrl: `${context.settings.PUBLIC_URL}/p/${row.id}`,
    canEdit: canEdit(viewer, row),
    canConfirm: await canConfirm(context, viewer, row.id),
    hiddenByFlags: !row.listed && row.status !== 'removed',
  };
}

export async function getPlace(context: Context, viewer: Viewer, id: string): Promise<PlaceDetail> {
  return toPlaceDetail(context, viewer, requireVisible(viewer, await selectPlace(context.db, id)));
}

export async function addPlace(
  context: Context,
  viewer: Viewer,
  fields: PlaceFields,
): Promise<PlaceDetail> {
  checkName(viewer, fields.name);
  const row = await insertPlace(context.db, {
    ...toPlaceColumns(await loadGazetteer(), fields),
    addedBy: viewer.id,
    createdAt: context.clock.now(),
  });
  return toPlaceDetail(context, viewer, row);
}

/** The row must be locked. */
export async function applyChanges(
  { db }: Context,
  gazetteer: Gazetteer,
  row: PlaceRow,
  changes: Partial<PlaceFields>,
): Promise<PlaceRow> {
  const columns = toPlaceColumns(gazetteer, { ...toPlace(row), ...changes });
  if (columns.policy === row.policy && isEqual(columns.amenities, row.amenities)) {
    return updatePlace(db, row.id, columns);
  }
  // What owners confirmed is no longer what the place says.
  await deleteConfirmations(db, row.id);
  return updatePlace(db, row.id, { ...columns, confirmedAt: null });
}

export async function editPlace(
  context: Context,
  viewer: Viewer,
  id: string,
  changes: Partial<PlaceFields>,
): Promise<PlaceDetail> {
  const gazetteer = await loadGazetteer();
  return inTransaction(context, async (context) => {
    const row = requireVisible(viewer, await lockPlace(context.db, id));
    if (!canEdit(viewer, row))
      throw forbidden('You can’t edit this place. Suggest an edit instead.');
    checkName(viewer, changes.name);
    const edited = await applyChanges(context, gazetteer, row, changes);
    if (isStaff(viewer)) {
      await recordStaffAction(context, viewer, 'place_edited', { title: edited.name });
    }
    return toPlaceDetail(context, viewer, edited);
  });
}

export function confirmPlace(context: Context, viewer: Viewer, id: string): Promise<PlaceDetail> {
  return inTransaction(context, async (context) => {
    const { db, clock } = context;
    requireVisible(viewer, await lockPlace(db, id));
    if (!(await canConfirm(context, viewer, id))) {
      throw conflict(
        `You’ve already confirmed this place in the last ${DAYS_BETWEEN_CONFIRMATIONS} days.`,
        'already_confirmed',
      );
    }
    const confirmedAt = clock.now();
    await upsertConfirmation(db, { placeId: id, userId: viewer.id, confirmedAt });
    return toPlaceDetail(context, viewer, await updatePlace(db, id, { confirmedAt }));
  });
}
