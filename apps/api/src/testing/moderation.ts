import { allItems, bodyOf } from './client.ts';
import { newOwner } from './owners.ts';
import { newFlag } from './safety.ts';

/** Has a new owner flag the target, and resolves to the target. */
export async function flagged(targetType, target, fields) {
  await newFlag(await newOwner({ displayName: 'Elena', dog: null }), targetType, target, fields);
  return target;
}

export const queueOf = (staff) => allItems(staff, '/staff/flags');

export const countsOf = async (staff) => bodyOf(await staff.get('/staff/counts'));

export const staffRecord = (staff) => allItems(staff, '/staff/actions');

// Each of these resolves to the reply, refusal or not.

export const dismiss = (staff, targetType, { id }, body = {}) =>
  staff.post(`/staff/flags/${targetType}/${id}/dismiss`, body);

export const uphold = (staff, targetType, { id }, body) =>
  staff.post(`/staff/flags/${targetType}/${id}/uphold`, { reason: 'Advertising', ...body });

export const removePlace = (staff, { id }, body) =>
  staff.post(`/staff/places/${id}/remove`, { reason: 'Closed for good', ...body });

export const suspend = (staff, { id }, reason = 'Repeated spam') =>
  staff.post(`/staff/users/${id}/suspend`, { reason });

export const reinstate = (staff, { id }) => staff.post(`/staff/users/${id}/reinstate`);
