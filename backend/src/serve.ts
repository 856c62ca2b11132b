import { ScheduleModule } from '@nestjs/schedule';
import { createApp } from './create-app.ts';
import { openDatabase } from './db/index.ts';
import type { Env } from './env.ts';

export async function serve(env: Env): Promise<void> {
  await openDatabase(env);
  const app = await createApp({
    env,
    extraModules: [ScheduleModule.forRoot()],
  });
  await app.listen(env.port, env.host);
  console.log(`Flatshare Finding is ready at ${await app.getUrl()}`);
}
