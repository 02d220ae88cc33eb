import { readdir, readFile } from 'node:fs/promises';
import { dirname, join, relative, resolve, sep } from 'node:path';
import { devSubscriptionRoute } from '../../dev/subscriptionRoute';
import { DEV_PASSWORD, expect } from '../support';
import { WEB_BUILD_DIRECTORY } from '../support/buildWebApp';
import { test } from './support';

const DEV_MARKERS = [devSubscriptionRoute.path, DEV_PASSWORD, 'mesura.test'];

const SOURCE_MAPS = [
  'app/build/ios.jsbundle.map',
  'app/build/android.jsbundle.map',
  'server/dist/main.js.map',
  'server/dist/admin.js.map',
  'server/dist/worker.js.map',
];

async function findDevMarkers(directory) {
  const fileNames = (await readdir(directory, { recursive: true })).filter((name) =>
    /\.(html|js|jsbundle)$/.test(name),
  );
  const contents = await Promise.all(fileNames.map((name) => readFile(join(directory, name), 'utf8')));
  return DEV_MARKERS.filter((marker) => contents.some((content) => content.includes(marker)));
}

for (const sourceMapPath of SOURCE_MAPS) {
  test(`${sourceMapPath} lists no module from dev/`, async () => {
    const { sources } = JSON.parse(await readFile(sourceMapPath, 'utf8'));
    const topDirectories = new Set(
      sources.map((source) => relative('.', resolve(dirname(sourceMapPath), source)).split(sep)[0]),
    );
    expect(topDirectories).toContain('domain');
    expect(topDirectories).not.toContain('dev');
  });
}

for (const directory of ['app/dist', 'app/build', 'server/dist']) {
  test(`${directory} contains no dev route or login`, async () => {
    expect(await findDevMarkers(directory)).toEqual([]);
  });
}

test('the marker search detects a build of the dev entry point', async () => {
  expect(await findDevMarkers(WEB_BUILD_DIRECTORY)).toContain(devSubscriptionRoute.path);
});

test('production has no route through which a client reports a payment', async ({ nutritionist }) => {
  expect((await nutritionist.send(devSubscriptionRoute, { body: { planId: 'annual' } })).status).toBe(404);
});
