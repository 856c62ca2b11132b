import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isSupportedNode } from './toolchain.js';

test("the user's Node is kept from 22.13, 24.3 and 26 on", () => {
  const versions =
    '20.20.2 22.12.0 22.13.0 23.11.0 24.2.0 24.3.0 25.9.0 26.0.0';
  assert.deepEqual(versions.split(' ').filter(isSupportedNode), [
    '22.13.0',
    '24.3.0',
    '26.0.0',
  ]);
});
