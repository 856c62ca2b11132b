import assert from 'node:assert/strict';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { fingerprint } from './fingerprint.js';

/** @param {Record<string, string>} files */
function fingerprintOf(files) {
  const root = mkdtempSync(path.join(tmpdir(), 'fingerprint-'));
  for (const [name, text] of Object.entries(files)) {
    mkdirSync(path.dirname(path.join(root, name)), { recursive: true });
    writeFileSync(path.join(root, name), text);
  }
  const hash = fingerprint({ root, inputs: ['app', 'missing'] });
  rmSync(root, { recursive: true });
  return hash;
}

const SOURCES = { 'app/a.ts': 'a', 'app/deep/b.ts': 'b' };

test('an edit, a rename and a deletion each change it', () => {
  const hashes = [
    fingerprintOf(SOURCES),
    fingerprintOf({ ...SOURCES, 'app/deep/b.ts': 'c' }),
    fingerprintOf({ 'app/a.ts': 'a', 'app/deep/c.ts': 'b' }),
    fingerprintOf({ 'app/a.ts': 'a' }),
  ];
  assert.equal(new Set(hashes).size, 4);
});

test('tests, docs and outputs do not', () => {
  const others = {
    'app/a.spec.ts': '',
    'app/README.md': '',
    'app/dist/a.js': '',
  };
  assert.equal(
    fingerprintOf({ ...SOURCES, ...others }),
    fingerprintOf(SOURCES),
  );
});
