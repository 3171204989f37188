// An ESLint rule for the server's layers, read off its folders: platform, core, features (a folder
// with a feature.js) and entrances (all else). Imports run downwards, and never in a circle.
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const LAYERS = ['the platform', 'the core', 'a feature', 'an entrance'];
const RELATIVE_IMPORT = /(?:from|import)\s*\(?\s*'(\.[^']+)'/g;

const isProductCode = (file) => /(?<!\.test)\.js$/.test(file) && !/^testing\b/.test(file);

export function layersRule(root) {
  const folderOf = (file) => path.relative(root, file).split(path.sep)[0];
  const importedFolder = (file, specifier) => folderOf(path.resolve(path.dirname(file), specifier));

  function layerOf(folder) {
    if (folder === 'platform') return 0;
    if (folder === 'core') return 1;
    return existsSync(path.join(root, folder, 'feature.js')) ? 2 : 3;
  }

  function readImports() {
    const imports = new Map();
    for (const name of readdirSync(root, { recursive: true }).filter(isProductCode)) {
      const file = path.join(root, name);
      const targets = imports.get(folderOf(file)) ?? new Set();
      for (const [, specifier] of readFileSync(file, 'utf8').matchAll(RELATIVE_IMPORT))
        targets.add(importedFolder(file, specifier));
      imports.set(folderOf(file), targets);
    }
    return imports;
  }

  let imports;

  /** The shortest chain of imports from one folder to another, or undefined. */
  function chainBetween(start, end) {
    imports ??= readImports();
    const chains = new Map([[start, [start]]]);
    for (const [folder, chain] of chains) {
      for (const next of imports.get(folder) ?? [])
        if (!chains.has(next)) chains.set(next, [...chain, next]);
    }
    return chains.get(end);
  }

  function faultOf(from, to) {
    if (from === to || to === '..') return null;
    if (layerOf(to) > layerOf(from))
      return `${from} is ${LAYERS[layerOf(from)]}, and may not import ${LAYERS[layerOf(to)]}.`;
    const back = chainBetween(to, from);
    return back && `This closes a circle: ${[from, ...back].join(' → ')}.`;
  }

  return {
    create(context) {
      const file = context.filename;
      function check({ source }) {
        if (!source?.value?.startsWith('.')) return;
        const message = faultOf(folderOf(file), importedFolder(file, source.value));
        if (message) context.report({ node: source, message });
      }
      return {
        'ImportDeclaration, ImportExpression, ExportAllDeclaration, ExportNamedDeclaration': check,
      };
    },
  };
}
