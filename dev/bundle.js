// Makes both release bundles as the native builds do, and checks what is in them.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { relative } from 'node:path';
import { runCommand } from '../server/command.js';

const MAX_MEGABYTES = 6;
const NOT_FOR_PHONES = /^(dev|test|bench|server)[/\\]/;
const HERMES_COMPILERS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const run = (program, ...args) =>
  execFileSync(program, args, { stdio: ['ignore', 'ignore', 'inherit'] });

/** Answers the files that went into the script. */
function bundle(platform, folder) {
  mkdirSync(folder, { recursive: true });
  run(
    process.execPath,
    'node_modules/react-native/cli.js',
    'bundle',
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--platform=${platform}`,
    `--assets-dest=${folder}`,
    `--bundle-output=${folder}/index.js`,
    `--sourcemap-output=${folder}/index.js.map`,
  );
  const { sources } = JSON.parse(readFileSync(`${folder}/index.js.map`));
  return sources.map(source => relative('.', source));
}

/** Answers the size of the bytecode in megabytes. */
function compile(folder) {
  run(
    `node_modules/hermes-compiler/hermesc/${HERMES_COMPILERS[process.platform]}`,
    '-O',
    '-w',
    '-emit-binary',
    '-output-source-map',
    `-out=${folder}/index.hbc`,
    `${folder}/index.js`,
  );
  return statSync(`${folder}/index.hbc`).size / 1e6;
}

function fail(message) {
  console.error(message);
  process.exitCode = 1;
}

await runCommand(environment => {
  environment.SERVER_URL ||= 'https://nameplate.example';
  console.log(`Bundling with SERVER_URL=${environment.SERVER_URL}`);

  for (const platform of ['android', 'ios']) {
    const folder = `build/${platform}`;
    const files = bundle(platform, folder);
    const megabytes = compile(folder);
    console.log(
      `${folder}/index.hbc: ${megabytes.toFixed(2)} MB from ${files.length} files`,
    );

    for (const file of files.filter(name => NOT_FOR_PHONES.test(name)))
      fail(`The ${platform} bundle must not hold ${file}.`);
    if (megabytes > MAX_MEGABYTES)
      fail(`The ${platform} bundle is over ${MAX_MEGABYTES} MB.`);
  }
});
