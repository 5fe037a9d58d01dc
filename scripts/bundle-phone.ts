// Bundles the app for iOS and Android and compiles it to Hermes bytecode, as a release build does. Needs no SDK.
import { execFileSync } from 'node:child_process';
import { mkdirSync, statSync } from 'node:fs';
import path from 'node:path';

const HERMESC: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: process.arch === 'x64' ? 'linux64-bin/hermesc' : undefined,
  win32: 'win64-bin/hermesc.exe',
};

const cli = path.resolve('node_modules/react-native/cli.js');
const hermesc = HERMESC[process.platform];
const asked = process.argv.slice(2);

const megabytes = (file: string): string =>
  `${(statSync(file).size / 1e6).toFixed(1)} MB`;

for (const platform of asked.length > 0 ? asked : ['ios', 'android']) {
  const folder = path.resolve('.cache/phone', platform);
  const bundle = path.join(folder, 'index.js');
  const bytecode = path.join(folder, 'index.hbc');
  mkdirSync(folder, { recursive: true });

  execFileSync(
    process.execPath,
    [
      cli,
      'bundle',
      '--entry-file=index.js',
      `--platform=${platform}`,
      '--dev=false',
      '--minify=false',
      `--bundle-output=${bundle}`,
      `--assets-dest=${folder}`,
    ],
    { cwd: 'App', stdio: ['ignore', 'ignore', 'inherit'] },
  );
  if (!hermesc) {
    console.log(
      `${platform}: ${megabytes(bundle)} of JavaScript, not compiled: Hermes ships no compiler for this system`,
    );
    continue;
  }
  execFileSync(
    path.resolve('node_modules/hermes-compiler/hermesc', hermesc),
    ['-emit-binary', '-O', '-w', '-out', bytecode, bundle],
    { stdio: 'inherit' },
  );
  console.log(
    `${platform}: ${megabytes(bytecode)} of bytecode in ${path.relative('.', bytecode)}`,
  );
}
