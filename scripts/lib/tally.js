/** @typedef {{ name: string, outcome: 'passed' | 'failed' | 'skipped' }} Result */

/**
 * @typedef {object} JestReport
 * @property {{ name: string, status: string, assertionResults: { fullName: string, status: string }[] }[]} testResults
 */

/**
 * @typedef {object} PlaywrightSuite
 * @property {PlaywrightSuite[]} [suites]
 * @property {{ title: string, file: string, tests: { status: string }[] }[]} [specs]
 */

/** @type {Record<string, Result['outcome']>} */
const OUTCOMES = {
  passed: 'passed',
  expected: 'passed',
  failed: 'failed',
  unexpected: 'failed',
  flaky: 'failed',
};

/**
 * @param {string} name
 * @param {string} status
 * @returns {Result}
 */
function toResult(name, status) {
  return { name, outcome: OUTCOMES[status] ?? 'skipped' };
}

/**
 * @param {JestReport} report
 * @returns {Result[]}
 */
export function readJestReport({ testResults }) {
  return testResults.flatMap(({ name: file, status, assertionResults }) =>
    // A file that cannot be loaded fails without having any tests.
    assertionResults.length === 0
      ? [toResult(file, status)]
      : assertionResults.map((test) => toResult(test.fullName, test.status)),
  );
}

/**
 * @param {PlaywrightSuite} suite
 * @returns {Result[]}
 */
export function readPlaywrightReport({ suites = [], specs = [] }) {
  return [
    ...specs.flatMap(({ title, file, tests }) =>
      tests.map(({ status }) => toResult(`${file}: ${title}`, status)),
    ),
    ...suites.flatMap(readPlaywrightReport),
  ];
}

/**
 * A test that suits one database or phone is no skip, so long as it ran on that one.
 * @param {Result[]} results
 */
export function tally(results) {
  /** @param {Result['outcome']} outcome */
  function namesOf(outcome) {
    return results
      .filter((result) => result.outcome === outcome)
      .map(({ name }) => name);
  }
  const [passed, failed] = [namesOf('passed'), namesOf('failed')];
  const ran = new Set([...passed, ...failed]);
  const skipped = [...new Set(namesOf('skipped'))].filter(
    (name) => !ran.has(name),
  );
  return { passed, failed, skipped };
}
