import { buildSync } from 'esbuild';
import { readFileSync } from 'node:fs';
import { isBuiltin } from 'node:module';
import functionsPackage from '../../functions/package.json';
import rootPackage from '../../package.json';
import { createFunctionsBuildOptions } from '../../scripts/functionsBuild';
import { HOST, PORTS, PROJECT_ID } from '../config';
import { ACCOUNTS, TEST_PASSWORD } from '../seed/accounts';

// Checks the output of `npm run bundle` and the functions' release bundle.

const FORBIDDEN_TEXTS = [
  TEST_PASSWORD,
  PROJECT_ID,
  ...Object.values(ACCOUNTS).map(account => account.email),
  ...Object.values(PORTS).flatMap(port => [`${HOST}:${port}`, `localhost:${port}`]),
];

function findDevelopmentContent(bundleName: string, code: string, sourcePaths: string[]): string[] {
  const developmentPaths = sourcePaths
    .map(path => path.replace(`${process.cwd()}/`, ''))
    .filter(path => /^(dev|tests|benchmarks)\//.test(path));
  return [...developmentPaths, ...FORBIDDEN_TEXTS.filter(text => code.includes(text))].map(
    content => `${bundleName} contains ${content}`,
  );
}

function checkAppBundle(bundlePath: string): string[] {
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as {
    sources: string[];
  };
  return findDevelopmentContent(bundlePath, readFileSync(bundlePath, 'utf8'), sources);
}

/** The emulator resolves the root node_modules, so only a deployment would miss a dependency. */
function checkFunctionsDependencies(code: string): string[] {
  const declaredVersions = new Map(Object.entries(functionsPackage.dependencies));
  const testedVersions = new Map(Object.entries(rootPackage.dependencies));
  const requiredNames = [
    ...code.matchAll(/\b(?:require|require\.resolve|import)\(\s*["`]((?:@[\w.-]+\/)?[\w.:-]+)/g),
  ]
    .map(match => match[1] ?? '')
    .filter(name => !isBuiltin(name));

  return [...new Set([...requiredNames, ...declaredVersions.keys()])].flatMap(name => {
    if (!requiredNames.includes(name))
      return [`functions/package.json lists ${name}, which the bundle does not need`];
    const isDeclared =
      declaredVersions.has(name) && declaredVersions.get(name) === testedVersions.get(name);
    return isDeclared
      ? []
      : [`functions/package.json must list ${name} at the version in package.json`];
  });
}

function checkFunctionsBundle(): string[] {
  const { outputFiles, metafile } = buildSync({
    ...createFunctionsBuildOptions('functions/src/index.ts', 'functions/lib/index.js'),
    write: false,
    metafile: true,
  });
  const code = outputFiles.map(file => file.text).join('');
  return [
    ...findDevelopmentContent('the functions bundle', code, Object.keys(metafile.inputs)),
    ...checkFunctionsDependencies(code),
  ];
}

const problems = [
  ...checkAppBundle('dist/android.bundle.js'),
  ...checkAppBundle('dist/ios.bundle.js'),
  ...checkFunctionsBundle(),
];
console.log(problems.join('\n') || 'The release bundles pass every check.');
process.exitCode = problems.length > 0 ? 1 : 0;
