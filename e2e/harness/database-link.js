// Loaded into the server's process by `node --import`. An in-memory database can be reached from
// nowhere else, and this way the product needs no route that exists only for tests.
const DATABASE_MODULE = new URL(
  '../../backend/dist/db/index.js',
  import.meta.url,
);

process.on('message', async ({ id, text, values }) => {
  try {
    const { getDb } = await import(DATABASE_MODULE.href);
    const { rows } = await getDb().$client.query(text, values);
    process.send({ id, rows });
  } catch (error) {
    process.send({ id, error: String(error) });
  }
});

// A test runner that is killed leaves no server behind.
process.on('disconnect', () => process.exit(1));
