import { createUnsentStore } from './unsent-store';

test('a draft too large to store does not cost the others', async () => {
  let stored = null;
  const storage = { getItem: async () => stored, setItem: async (_key, value) => (stored = value) };
  const drafts = { sam: { text: '🐕'.repeat(600_000) }, priya: { text: 'See you at ten' } };
  createUnsentStore({ storage }).setState({ drafts });

  const restarted = createUnsentStore({ storage });
  await restarted.persist.rehydrate();

  expect(Object.keys(restarted.getState().drafts)).toEqual(['priya']);
});
