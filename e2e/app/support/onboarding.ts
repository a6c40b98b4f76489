import { addPhoto, tap, tapThrough, type } from './gestures';
import { newPhone } from './phone';

export const SIGN_IN = 'Continue with Acme';

/** A phone that has never been asked for its location, just past Sign-in. */
export async function signInOnNewPhone(fields = {}) {
  const phone = await newPhone({ locationPermission: 'undetermined', ...fields }).launch();
  await tap(SIGN_IN);
  return phone;
}

export async function fillInProfile() {
  await type('Display name', 'Alex');
  await type('City or ZIP code', 'Aust');
  await tap('Austin, TX');
}

export async function fillInDog() {
  await addPhoto();
  await type('Name', 'Pepper');
  await type('Breed', 'Border Collie');
  await tapThrough('Female', 'Size', 'Small', 'Energy', 'High');
}
