import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import { ApiError } from '@/lib/api/api-error';
import { offlineCopyIn } from './offline-copy';
import { createQueryClient } from './query-client';

let queryClient;
let stored;

const storage = {
  getItem: async () => stored,
  setItem: async (_key, value) => (stored = value),
};

beforeEach(() => {
  queryClient = createQueryClient();
});

afterEach(() => queryClient.clear());

function cache(path, data, { updatedAt = Date.now(), keepOffline = true } = {}) {
  queryClient.setQueryDefaults([path], { meta: { keepOffline } });
  queryClient.setQueryData([path], data, { updatedAt });
}

function failToRefresh(path, status) {
  const error = new ApiError(status, { code: 'failed', message: 'It failed.' });
  return queryClient.prefetchQuery({
    queryKey: [path],
    queryFn: () => Promise.reject(error),
    retry: false,
  });
}

async function afterRestart(path) {
  await persistQueryClientSave({ ...offlineCopyIn(storage), queryClient });
  const restarted = createQueryClient();
  await persistQueryClientRestore({ ...offlineCopyIn(storage), queryClient: restarted });
  return restarted.getQueryData([path]);
}

test('a read that did not ask to be kept is not', async () => {
  cache('/geocode', 'Austin', { keepOffline: false });

  expect(await afterRestart('/geocode')).toBeUndefined();
});

test('a long list keeps its first three pages', async () => {
  cache('/news', { pages: [1, 2, 3, 4], pageParams: [null, 'b', 'c', 'd'] });

  expect(await afterRestart('/news')).toEqual({ pages: [1, 2, 3], pageParams: [null, 'b', 'c'] });
});

test('4 MB of reads are cut to under 2 MB, sparing the account and the newest', async () => {
  const hundredKilobytes = '🐕'.repeat(25_000);
  cache('/me', hundredKilobytes, { updatedAt: 1 });
  for (let n = 2; n <= 40; n++) cache(`/places/${n}`, hundredKilobytes, { updatedAt: n });

  expect(await afterRestart('/me')).toBeDefined();
  expect(await afterRestart('/places/40')).toBeDefined();
  expect(await afterRestart('/places/2')).toBeUndefined();
  expect(Buffer.byteLength(stored)).toBeLessThan(2_000_000);
});

test('a read is kept when its refresh gets no reply', async () => {
  cache('/dogs/1', 'Pepper');
  await failToRefresh('/dogs/1', null);

  expect(await afterRestart('/dogs/1')).toBe('Pepper');
});

test('a read is dropped once the server takes it back', async () => {
  cache('/dogs/1', 'Pepper');
  await failToRefresh('/dogs/1', 404);

  expect(await afterRestart('/dogs/1')).toBeUndefined();
});
