import { execFile } from 'node:child_process';
import fs from 'node:fs';
import { promisify } from 'node:util';
import { dependencies } from '../../package.json';
import { runReactNativeCli } from '../support/reactNativeCli';
import { createTemporaryDirectory } from '../support/temporaryDirectory';
import { listProjectFiles, readProjectFile, resolveProjectPath } from './projectFiles';

const MODULE_DIRECTORY = 'modules/rackside-native';
const LIBRARY_NAMES = Object.keys(dependencies).filter(name => name !== 'react-native');

function hasPodspec(packageName: string) {
  const fileNames = fs.readdirSync(resolveProjectPath('node_modules', packageName));
  return fileNames.some(name => name.endsWith('.podspec'));
}

/** Returns undefined for a package that needs no generated code, or that ships its own. */
function readCodegenName(packageName: string) {
  const { codegenConfig } = JSON.parse(readProjectFile('node_modules', packageName, 'package.json'));
  return codegenConfig?.includesGeneratedCode ? undefined : codegenConfig?.name;
}

function readDirectoryTree(directory: string) {
  return Object.fromEntries(
    listProjectFiles(directory).map(name => [name, readProjectFile(directory, name)]),
  );
}

test('autolinks every dependency that has a podspec', async () => {
  const config = JSON.parse(await runReactNativeCli(['config', '--platform=ios']));

  const linkedNames = Object.keys(config.dependencies).filter(
    name => config.dependencies[name].platforms.ios,
  );
  expect(linkedNames).toContain('rackside-native');
  expect(linkedNames.sort()).toEqual(LIBRARY_NAMES.filter(hasPodspec).sort());
});

test('generates the native interface of every dependency that declares one', async () => {
  const outputDirectory = createTemporaryDirectory();

  await runReactNativeCli(['codegen', '--platform=ios', `--outputPath=${outputDirectory}`]);

  const pathSegments = listProjectFiles(outputDirectory).flatMap(name => name.split('/'));
  const expectedNames = LIBRARY_NAMES.map(readCodegenName).filter(Boolean);
  expect(expectedNames.filter(name => !pathSegments.includes(name))).toEqual([]);
});

test('has committed the current output of nitrogen', async () => {
  const outputDirectory = createTemporaryDirectory();

  await promisify(execFile)(
    resolveProjectPath('node_modules/.bin/nitrogen'),
    ['--out', outputDirectory],
    { cwd: resolveProjectPath(MODULE_DIRECTORY) },
  );

  expect(readDirectoryTree(`${MODULE_DIRECTORY}/nitrogen/generated`)).toEqual(
    readDirectoryTree(outputDirectory),
  );
});
