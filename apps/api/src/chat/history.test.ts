import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { newChat } from '../testing/chat.ts';
import { allItems } from '../testing/client.ts';
import { addHistory } from '../testing/controls.ts';
import { serverForTests } from '../testing/server.ts';

serverForTests();

async function chatOf120() {
  const { sam, priya, chat } = await newChat();
  await addHistory(priya, chat, 120);
  return { sam, path: `/conversations/${chat.id}/messages` };
}

test.each([
  ['', 71, 120],
  ['after=0', 1, 50],
  ['after=115', 116, 120],
  ['before=71', 21, 70],
  ['before=4', 1, 3],
  ['after=10&before=14', 11, 13],
])('“?%s” gives messages %i to %i, oldest first', async (query, first, last) => {
  const { sam, path } = await chatOf120();

  const { items } = (await sam.get(`${path}?${query}`)).body;

  expect(items.map(({ seq }) => seq)).toEqual(range(first, last + 1));
});

test('cursors carry a catch-up to the end', async () => {
  const { sam, path } = await chatOf120();

  const missed = await allItems(sam, `${path}?after=7`);

  expect(missed.map(({ seq }) => seq)).toEqual(range(8, 121));
});

test('cursors lead back to the start', async () => {
  const { sam, path } = await chatOf120();

  const seqs = (await allItems(sam, path)).map(({ seq }) => seq);

  expect(seqs).toEqual([...range(71, 121), ...range(21, 71), ...range(1, 21)]);
});

test.each([
  ['after', 'yesterday'],
  ['after', '-1'],
  ['before', '99999999999'],
  ['cursor', 'nonsense'],
])('%s=%s is refused by name', async (name, value) => {
  const { sam, path } = await chatOf120();

  const reply = await sam.get(`${path}?${name}=${value}`);

  expect(reply).toMatchObject({ status: 422, body: { fields: { [name]: expect.any(String) } } });
});
