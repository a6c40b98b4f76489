import { QueryObserver } from '@tanstack/react-query';
import { createQueryClient } from './query-client';

let queryClient;

beforeEach(() => {
  queryClient = createQueryClient();
});

/** Opens a screen on a read that is kept for offline. Returns how to leave it. */
function openDog(number) {
  const options = { queryKey: ['/dogs', number], gcTime: Infinity, enabled: false };
  const leave = new QueryObserver(queryClient, options).subscribe(() => {});
  queryClient.setQueryData(options.queryKey, 'A dog', { updatedAt: number });
  return leave;
}

const isHeld = (number) => queryClient.getQueryData(['/dogs', number]) !== undefined;

test('memory holds the newest 300 reads that no screen is showing', () => {
  for (let number = 1; number <= 310; number++) openDog(number)();

  expect([10, 11, 310].map(isHeld)).toEqual([false, true, true]);
});

test('a read that is on screen stays, however old it is', () => {
  openDog(1);

  for (let number = 2; number <= 310; number++) openDog(number)();

  expect(isHeld(1)).toBe(true);
});
