import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readJestReport, readPlaywrightReport, tally } from './tally.js';

test('a test file that cannot be loaded is a failure', () => {
  const results = readJestReport({
    testResults: [
      { name: 'ads.spec.ts', status: 'failed', assertionResults: [] },
    ],
  });
  assert.deepEqual(tally(results).failed, ['ads.spec.ts']);
});

test('a test is skipped only if it ran nowhere', () => {
  const assertionResults = [
    { fullName: 'on one engine', status: 'pending' },
    { fullName: 'on one engine', status: 'passed' },
    { fullName: 'on neither', status: 'pending' },
    { fullName: 'on neither', status: 'todo' },
  ];
  const results = readJestReport({
    testResults: [{ name: 'ads.spec.ts', status: 'passed', assertionResults }],
  });
  assert.deepEqual(tally(results), {
    passed: ['on one engine'],
    failed: [],
    skipped: ['on neither'],
  });
});

test('browser tests are counted at any depth', () => {
  const specs = ['expected', 'unexpected', 'skipped'].map((status) => ({
    title: status,
    file: 'map',
    tests: [{ status }],
  }));
  assert.deepEqual(
    tally(readPlaywrightReport({ suites: [{ suites: [{ specs }] }] })),
    {
      passed: ['map: expected'],
      failed: ['map: unexpected'],
      skipped: ['map: skipped'],
    },
  );
});
