import '../emulatorEnvironment';
import { parseArgs } from 'node:util';
import { runMain } from '../../scripts/runMain';
import { runSimulation } from '../../tests/simulation/runSimulation';
import { runWithBackend } from './runWithBackend';

// Usage: npm run simulate -- [--seed 1] [--operations 10000]
const { values } = parseArgs({
  options: {
    seed: { type: 'string', default: '1' },
    operations: { type: 'string', default: '10000' },
  },
});

// Every injected fault is logged as a warning.
console.warn = () => undefined;

runMain(() =>
  runWithBackend(async () => {
    const result = await runSimulation(Number(values.seed), Number(values.operations));
    console.log(result);
    if (result.violations.length > 0) process.exitCode = 1;
  }),
);
