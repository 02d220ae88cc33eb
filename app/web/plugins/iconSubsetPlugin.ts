import { readdir, readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import subsetFont from 'subset-font';
import type { Plugin } from 'vite';

const MODULE_ID = 'virtual:icon-subset';
const GLYPH_MAP_MODULE = '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
const FONT_MODULE = '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';

const require = createRequire(import.meta.url);

async function findUsedGlyphs(sourceDirectory: string): Promise<[name: string, codePoint: number][]> {
  const fileNames = (await readdir(sourceDirectory, { recursive: true })).filter((name) => /\.tsx?$/.test(name));
  const sources = await Promise.all(fileNames.map((name) => readFile(join(sourceDirectory, name), 'utf8')));
  const stringLiterals = new Set(sources.join('\n').match(/(?<=['"])[a-z][a-z\d-]*(?=['"])/g));
  return Object.entries<number>(require(GLYPH_MAP_MODULE)).filter(([name]) => stringLiterals.has(name));
}

/** Provides the icon font. A build keeps only the glyphs whose names are string literals in `sourceDirectory`. */
export function createIconSubsetPlugin(sourceDirectory: string): Plugin {
  return {
    name: 'icon-subset',
    resolveId: (id) => (id === MODULE_ID ? `\0${id}` : undefined),
    async load(id) {
      if (id !== `\0${MODULE_ID}`) {
        return undefined;
      }
      if (this.environment.mode === 'dev') {
        return `export { default as glyphMap } from '${GLYPH_MAP_MODULE}';
          export { default as fontUrl } from '${FONT_MODULE}';`;
      }
      const glyphs = await findUsedGlyphs(sourceDirectory);
      const characters = String.fromCodePoint(...glyphs.map(([, codePoint]) => codePoint));
      const font = await subsetFont(await readFile(require.resolve(FONT_MODULE)), characters, {
        targetFormat: 'woff2',
      });
      const fontReference = this.emitFile({ type: 'asset', name: 'icons.woff2', source: font });
      return `export const glyphMap = ${JSON.stringify(Object.fromEntries(glyphs))};
        export const fontUrl = import.meta.ROLLUP_FILE_URL_${fontReference};`;
    },
  };
}
