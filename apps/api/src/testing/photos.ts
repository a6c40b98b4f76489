import { bodyOf } from './client.ts';

/** One orange pixel. */
export const TINY_PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAIAAACQd1PeAAAACXBIWXMAAAPoAAAD6AG1e1JrAAAADElEQVQImWP4v5QBAARLAaVqE1cAAAAAAElFTkSuQmCC',
  'base64',
);

export function formWith(bytes, name = 'photo.jpg') {
  const form = new FormData();
  form.append('file', new Blob([bytes]), name);
  return form;
}

export const upload = (owner, bytes, name) => owner.post('/media', formWith(bytes, name));

export const newPhoto = async (owner, bytes = TINY_PNG) => bodyOf(await upload(owner, bytes)).key;
