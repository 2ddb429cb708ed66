import { buildSync } from 'esbuild';
import { createFunctionsBuildOptions } from './functionsBuild';

buildSync(createFunctionsBuildOptions('functions/src/index.ts', 'functions/lib/index.js'));
