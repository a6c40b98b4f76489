import { bodyOf } from './client.ts';

export const lookUp = async (owner, q, scope = 'all') =>
  bodyOf(await owner.get(`/geocode?${new URLSearchParams({ q, scope })}`)).items;
