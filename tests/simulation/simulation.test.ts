import { silenceWarnings } from '../support/silenceWarnings';
import { runSimulation } from './runSimulation';

it('converges, and neither loses nor repeats an edit, under disconnects, restarts and storage errors', async () => {
  silenceWarnings();

  const result = await runSimulation(1, 200);

  expect(result.savedEditCount).toBeGreaterThan(150);
  expect(result.violations).toEqual([]);
});
