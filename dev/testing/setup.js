import { contractViolations } from '../fakeApi/contract';

// Retry delays and animations run on fake timers, so no test waits for real time.
beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  expect(contractViolations.splice(0)).toEqual([]);
});
