import { randomUUID } from 'node:crypto';
import { bodyOf, clientFor, signedOut } from './client.ts';
import { giveRole } from './controls.ts';
import { newPhoto } from './photos.ts';
import { AUSTIN } from './points.ts';

/** Signed in, and no further. The same subject again is the same account on another phone. */
export async function signIn(subject = randomUUID()) {
  const { token, user } = bodyOf(await signedOut.post('/auth/session', { idToken: subject }));
  return { ...clientFor(token), id: user.id, token, subject };
}

export async function dogFields(owner, fields = {}) {
  return {
    name: 'Biscuit',
    breed: 'Golden Retriever',
    sex: 'male',
    size: 'large',
    energy: 'high',
    photoKeys: fields.photoKeys ?? [await newPhoto(owner)],
    ...fields,
  };
}

export const newDog = async (owner, fields) =>
  bodyOf(await owner.post('/dogs', await dogFields(owner, fields)));

/** An owner who has finished onboarding. `dog: null` leaves the dog out. */
export async function newOwner({ dog = {}, ...account } = {}) {
  const owner = await signIn();
  const profile = { displayName: 'Sam', homeCity: 'Austin, TX', homePoint: AUSTIN, ...account };
  bodyOf(await owner.patch('/me', profile));
  return { ...owner, displayName: profile.displayName, dog: dog && (await newDog(owner, dog)) };
}

async function newColleague(role, partnerName, account) {
  const colleague = await newOwner({ dog: null, ...account });
  await giveRole(colleague, role, partnerName);
  return { ...colleague, partnerId: bodyOf(await colleague.get('/me')).partnerId };
}

export const newStaff = (account) =>
  newColleague('staff', undefined, { displayName: 'Morgan', ...account });

export const newPartner = (partnerName = 'Hill Country Rescue', account = {}) =>
  newColleague('partner', partnerName, { displayName: 'Dana', ...account });

export const deleteAccount = async (owner) => bodyOf(await owner.delete('/me'));
