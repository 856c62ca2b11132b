import { idSchema } from '@flatshare/contract';
import { Command, InvalidArgumentError } from 'commander';
import { z } from 'zod';
import { Env } from '../env.ts';

const SETTINGS_HELP = `
Settings come from the environment, or from .env in the current folder:
  PORT           3000
  HOST           127.0.0.1
  DATA_DIR       .data, or "memory" to keep nothing
  DATABASE_URL   PostgreSQL, in place of the embedded database
  SMTP_URL       a mail server, in place of the terminal and DATA_DIR/outbox
  SAMPLE_ADS     5000: how many to put in a new local database
docs/operating.md lists the rest.`;

function parseWith<Value>(
  schema: z.ZodType<Value>,
  problem: string,
): (text: string) => Value {
  return (text) => {
    const { data, success } = schema.safeParse(text);
    if (!success) throw new InvalidArgumentError(problem);
    return data;
  };
}

const parseId = parseWith(idSchema, 'Give an id as `staff list` shows it.');
const parseDays = parseWith(
  z.coerce.number().int().min(1).max(36_500),
  'Give a whole number of days.',
);

/** Commands import their code as they run, so that `--help` answers at once. */
async function run(
  action: (env: Env) => Promise<string | void>,
): Promise<void> {
  const env = new Env();
  try {
    const output = await action(env);
    if (output) console.log(output);
  } finally {
    env.removeTemporaryFolders();
  }
}

function addStaffCommands(program: Command): void {
  const staff = program
    .command('staff')
    .description('read feedback and reports, and remove ads');
  staff
    .command('list', { isDefault: true })
    .description('list reports and feedback, with the address to reply to')
    .option('--days <days>', 'how far back to look', parseDays, 30)
    .option('--json', 'print JSON', false)
    .action(({ days, json }: { days: number; json: boolean }) =>
      run(async (env) => {
        const { listSupport } = await import('./staff.ts');
        return listSupport({ env, days, isJson: json });
      }),
    );
  staff
    .command('screenshot')
    .description("save a feedback's screenshot as a JPEG")
    .argument('<feedback-id>', 'from `staff list`', parseId)
    .argument('[file]', 'a new file (default: <feedback-id>.jpg)')
    .action((feedbackId: string, file?: string) =>
      run(async (env) => {
        const { exportScreenshot } = await import('./staff.ts');
        return exportScreenshot({ env, feedbackId, file });
      }),
    );
  staff
    .command('remove-ad')
    .description('take an ad down for good')
    .argument('<ad-id>', 'from `staff list`', parseId)
    .action((adId: string) =>
      run(async (env) => (await import('./staff.ts')).removeAd({ env, adId })),
    );
}

function addBackupCommands(program: Command): void {
  program
    .command('backup')
    .description('copy the database, photos and local secrets')
    .argument('<folder>', 'a new or empty folder')
    .action((folder: string) =>
      run(async (env) => (await import('./backup.ts')).backUp({ env, folder })),
    );
  program
    .command('restore')
    .description('load a backup into an empty database')
    .argument('<folder>', 'made by `backup`')
    .action((folder: string) =>
      run(async (env) =>
        (await import('./backup.ts')).restore({ env, folder }),
      ),
    );
}

export function createProgram(): Command {
  const program = new Command('flatshare-finding')
    .description('Find a room, a whole property or a flatmate in the UK.')
    .showHelpAfterError('Add --help to see the commands.')
    .addHelpText('after', SETTINGS_HELP);
  program
    .command('serve', { isDefault: true })
    .description('serve the API and the web app (the default)')
    .action(() => run(async (env) => (await import('./serve.ts')).serve(env)));
  addStaffCommands(program);
  addBackupCommands(program);
  program
    .command('import-places')
    .description('replace the bundled postcodes with an official table')
    .argument('<zip>', 'Code-Point Open or the ONS Postcode Directory')
    .action((file: string) =>
      run(async (env) => {
        const { runImport } = await import('../places/import/run-import.ts');
        return runImport({ env, file });
      }),
    );
  return program;
}
