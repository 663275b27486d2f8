import { QueryClient, QueryObserver } from '@tanstack/react-query';
import { createNanoEvents } from 'nanoevents';
import { subscribeToDataChanges } from './queryInvalidation';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it.each([
  [false, 2],
  [true, 1],
])('with isCostly %s, two changes reload a query %i times in a second', async (isCostly, count) => {
  const events = createNanoEvents();
  const queryClient = new QueryClient();
  const queryFn = jest.fn(async () => 1);
  const meta = { topics: ['downloads'], isCostly };
  const options = { queryKey: ['marks'], queryFn, meta, initialData: 0, staleTime: Infinity };
  new QueryObserver(queryClient, options).subscribe(jest.fn());
  subscribeToDataChanges(events, queryClient);

  events.emit('dataChanged', 'downloads');
  events.emit('dataChanged', 'downloads');
  await jest.advanceTimersByTimeAsync(1000);

  expect(queryFn).toHaveBeenCalledTimes(count);
});

it('completes a reload that outlasts the interval while changes keep arriving', async () => {
  const events = createNanoEvents();
  const queryClient = new QueryClient();
  const queryFn = () => new Promise((resolve) => setTimeout(resolve, 500, 'reloaded'));
  const meta = { topics: ['tracks'] };
  const options = { queryKey: ['rows'], queryFn, meta, initialData: 'stale', staleTime: Infinity };
  new QueryObserver(queryClient, options).subscribe(jest.fn());
  subscribeToDataChanges(events, queryClient);

  setInterval(() => events.emit('dataChanged', 'tracks'), 100);
  await jest.advanceTimersByTimeAsync(2000);

  expect(queryClient.getQueryData(['rows'])).toBe('reloaded');
});
