import { forEachInSlices } from './slices';

afterEach(() => jest.restoreAllMocks());

it('lets a timer run before slow work ends', async () => {
  let now = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => (now += 100));
  const events: string[] = [];
  setTimeout(() => events.push('timer'), 0);

  await forEachInSlices(['first', 'second'], (item) => events.push(item));

  expect(events).toEqual(['first', 'timer', 'second']);
});
