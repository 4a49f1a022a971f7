import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { rootDirectory } from './backend';

function readManifest(directory: string): { license: string; dependencies: Record<string, string> } {
  return JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8'));
}

function describePackage(name: string) {
  const directory = path.join(rootDirectory, 'node_modules', name);
  const texts = readdirSync(directory)
    .filter((fileName) => /^licen[cs]e/i.test(fileName))
    .sort()
    .map((fileName) => readFileSync(path.join(directory, fileName), 'utf8').trim());
  // Licence files are wrapped for a terminal, which reads badly on a phone.
  const text = texts
    .join('\n\n')
    .replace(/\r/g, '')
    .replace(/(\S) *\n *(?=\S)/g, '$1 ');
  return { id: name, licence: readManifest(directory).license, text };
}

const licences = Object.keys(readManifest(rootDirectory).dependencies).map(describePackage);
writeFileSync(
  path.join(rootDirectory, 'src/features/account/licences.json'),
  `${JSON.stringify(licences, null, 2)}\n`,
);
