// Builds each platform's release bundle and compiles it to Hermes bytecode, as Gradle and Xcode do.
import { execFileSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import { createRequire } from 'node:module';

const OUTPUT_DIRECTORY = 'build';

const HERMESC_PATHS: Record<string, string> = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const { resolve } = createRequire(import.meta.url);
const cliPath = resolve('@react-native-community/cli/build/bin.js');
const hermescPath = resolve(`hermes-compiler/hermesc/${HERMESC_PATHS[process.platform]}`);
const options = { stdio: 'inherit', env: { MESURA_SERVER_URL: 'https://mesura.example', ...process.env } } as const;

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const platform of ['ios', 'android']) {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.jsbundle`;
  const inputArguments = ['--platform', platform, '--entry-file', 'index.js', '--dev', 'false', '--minify', 'false'];
  const outputArguments = ['--bundle-output', bundlePath, '--sourcemap-output', `${bundlePath}.map`];
  execFileSync(process.execPath, [cliPath, 'bundle', ...inputArguments, ...outputArguments], options);
  execFileSync(
    hermescPath,
    ['-O', '-w', '-emit-binary', '-out', `${OUTPUT_DIRECTORY}/${platform}.hbc`, bundlePath],
    options,
  );
}
