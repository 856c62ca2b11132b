import { Controller, Get } from '@nestjs/common';
import { z } from 'zod';
import { Public } from '../auth/viewer.ts';
import { dbPing } from '../db/functions/health.ts';
import { Replies } from './replies.ts';

/** The port opens only after every module has started, search included, so an answer means ready. */
@Public()
@Controller('health')
export class HealthController {
  @Get()
  @Replies({ schema: z.object({ status: z.literal('ready') }) })
  async check(): Promise<{ status: 'ready' }> {
    await dbPing();
    return { status: 'ready' };
  }
}
