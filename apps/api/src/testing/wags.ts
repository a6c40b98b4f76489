import { bodyOf, signedOut } from './client.ts';

export const countWags = async () => bodyOf(await signedOut.get('/test/wags')).length;

export const wag = (from, to, body) => from.post(`/dogs/${to.dog.id}/wag`, body);
