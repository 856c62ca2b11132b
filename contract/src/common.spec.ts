import { expect, it } from '@jest/globals';
import { idSchema } from './common.ts';

it('reads an id in capitals as the same id', () => {
  const id = '3f2b8c1e-9d4a-4b7e-8a6f-0c5d2e1f9a7b';
  expect(idSchema.parse(id.toUpperCase())).toBe(id);
});
