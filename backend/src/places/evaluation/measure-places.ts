import { SessionsService } from '../../auth/sessions.service.ts';
import { createApp } from '../../create-app.ts';
import { dbFindOrCreateProfile } from '../../db/functions/profiles.ts';
import { closeDatabase, openDatabase } from '../../db/index.ts';
import { Env } from '../../env.ts';
import { PlaceSuggester } from '../suggestions/place-suggester.ts';
import { loadPostcodeTable } from '../tables/postcode-table.ts';
import { loadPlaces } from '../tables/table-files.ts';
import { findMisses, readLabelledQueries } from './labelled-queries.ts';

const REQUESTS_PER_KIND = 3000;

function megabytesInUse(): number {
  // Buffers are released a collection later than other objects.
  globalThis.gc?.();
  globalThis.gc?.();
  const { heapUsed, arrayBuffers } = process.memoryUsage();
  return (heapUsed + arrayBuffers) / 1e6;
}

function timed<Result>(what: string, load: () => Result): Result {
  const megabytesBefore = megabytesInUse();
  const start = process.cpuUsage();
  const result = load();
  const { user, system } = process.cpuUsage(start);
  const milliseconds = (user + system) / 1000;
  const megabytes = megabytesInUse() - megabytesBefore;
  console.log(
    `${what}: ${milliseconds.toFixed(0)} ms of CPU, ${megabytes.toFixed(0)} MB`,
  );
  return result;
}

/** Takes the kinds in turn, so that a busy moment on the machine slows them alike. */
async function measureRoutes(
  pathsByKind: Record<string, string[]>,
): Promise<void> {
  const env = new Env({
    DATA_DIR: 'memory',
    SAMPLE_ADS: '0',
    DATABASE_URL: process.env.DATABASE_URL,
  });
  await openDatabase(env);
  const app = await createApp({ env });
  await app.listen(0, '127.0.0.1');
  const origin = await app.getUrl();
  const { id } = await dbFindOrCreateProfile({
    email: 'measure@example.com',
    now: new Date(),
  });
  const headers = {
    authorization: `Bearer ${await app.get(SessionsService).start(id)}`,
  };

  const kinds = Object.entries(pathsByKind).map(([kind, paths]) => ({
    kind,
    paths,
    times: [] as number[],
  }));
  for (let round = 0; round < REQUESTS_PER_KIND; round++) {
    for (const { paths, times } of kinds) {
      const url = `${origin}/api/${paths[round % paths.length]}`;
      const start = performance.now();
      const response = await fetch(url, { headers });
      await response.arrayBuffer();
      times.push(performance.now() - start);
      if (!response.ok) throw new Error(`${url} gave ${response.status}.`);
    }
  }
  console.table(
    kinds.map(({ kind, times }) => {
      times.sort((first, second) => first - second);
      const [p50, p95] = [0.5, 0.95].map((share) =>
        times[Math.floor(share * times.length)]!.toFixed(2),
      );
      return { kind, 'p50 ms': p50, 'p95 ms': p95 };
    }),
  );

  await app.close();
  await closeDatabase();
  env.removeTemporaryFolders();
}

function toSuggestionPaths(typed: string[]): string[] {
  return typed.map((text) => `places?q=${encodeURIComponent(text)}`);
}

const table = timed('Postcodes', () => loadPostcodeTable());
const suggester = timed(
  'Suggestions',
  () => new PlaceSuggester({ table, places: loadPlaces() }),
);

for (const set of ['tuning', 'held-out'] as const) {
  const queries = readLabelledQueries(set);
  const misses = findMisses({ suggester, queries });
  console.log(
    `Right place first, ${set}: ${queries.length - misses.length} of ${queries.length}`,
  );
  for (const { query, first } of misses)
    console.log(`  "${query}" gave "${first}"`);
}

const queries = readLabelledQueries('held-out').map(({ query }) => query);
await measureRoutes({
  'trivial route': ['purchases/availability'],
  'postcode look-up': Array.from(
    { length: REQUESTS_PER_KIND },
    (_, step) =>
      `postcodes/${table.at(Math.floor((step * table.size) / REQUESTS_PER_KIND)).postcode}`,
  ),
  'one letter': toSuggestionPaths([...'abcdefghijklmnopqrstuvwxyz']),
  'every keystroke': toSuggestionPaths(
    queries.flatMap((query) =>
      [...query].map((_, last) => query.slice(0, last + 1)),
    ),
  ),
  'a typo in each query': toSuggestionPaths(
    queries.map((query) => `${query.slice(0, 3)}x${query.slice(4)}`),
  ),
});
