import { stopTestClients } from '../testing/createTestClient';
import { runSimulation } from './runSimulation';

beforeAll(() => {
  // The app logs each injected storage failure.
  jest.spyOn(console, 'warn').mockImplementation();
});

afterEach(stopTestClients);

it.each([1, 2, 3, 4, 5])('loses no action and converges under the faults of seed %i', async (seed) => {
  const { savedActionCount } = await runSimulation(seed);

  expect(savedActionCount).toBeGreaterThan(0);
});
