import { bodyOf } from './client.ts';

export const newTicket = async (owner, fields) =>
  bodyOf(
    await owner.post('/tickets', { category: 'issue', message: 'The map is blank.', ...fields }),
  );
