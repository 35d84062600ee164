// Checks what can be checked of the phone builds without an SDK.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdirSync, readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'build/bundles';
const PLATFORMS = ['ios', 'android'];
const HERMES_COMPILER = `node_modules/hermes-compiler/hermesc/${{ linux: 'linux64', darwin: 'osx', win32: 'win64' }[process.platform]}-bin/hermesc`;
const env = { SORELLA_API_URL: 'https://api.sorella.example', ...process.env };

function runCommand(program, commandArguments) {
  return execFileSync(program, commandArguments, { env, encoding: 'utf8', maxBuffer: 2 ** 26 });
}

function readJson(filePath) {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function checkAutolinking() {
  const linkedLibraries = JSON.parse(runCommand('react-native', ['config'])).dependencies;
  const nativeLibraries = Object.keys(readJson('package.json').dependencies).filter(
    name =>
      name !== 'react-native' &&
      readdirSync(`node_modules/${name}`).some(file => file.endsWith('.podspec')),
  );
  for (const name of nativeLibraries) {
    for (const platform of PLATFORMS) {
      assert(
        linkedLibraries[name]?.platforms[platform],
        `Library does not autolink: name=${name}, platform=${platform}`,
      );
    }
  }
  console.log(`${nativeLibraries.length} native libraries autolink on both platforms.`);
}

function checkBundle(platform) {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.jsbundle`;
  const bundleOptions = `--platform ${platform} --dev false --entry-file index.js --bundle-output ${bundlePath} --sourcemap-output ${bundlePath}.map`;
  runCommand('react-native', ['bundle', ...bundleOptions.split(' ')]);
  runCommand(HERMES_COMPILER, [
    '-O',
    '-w',
    '-emit-binary',
    '-out',
    `${bundlePath}.hbc`,
    bundlePath,
  ]);

  const excludedDirectories = ['dev', 'e2e', 'src/testing'].map(
    directory => path.resolve(directory) + path.sep,
  );
  const devSources = readJson(`${bundlePath}.map`).sources.filter(source =>
    excludedDirectories.some(directory => source.startsWith(directory)),
  );
  assert.deepEqual(devSources, [], `The release bundle contains dev code: platform=${platform}`);
  assert(
    readFileSync(bundlePath, 'utf8').includes(env.SORELLA_API_URL),
    `The release bundle lacks SORELLA_API_URL: platform=${platform}`,
  );
  console.log(
    `${platform}: ${(statSync(bundlePath).size / 1e6).toFixed(2)} MB of JavaScript compiles to Hermes bytecode.`,
  );
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
checkAutolinking();
PLATFORMS.forEach(checkBundle);
