import { Controller, Get } from '@nestjs/common';
import { Public } from '../auth/viewer.ts';
import { dbPing } from '../db/functions/health.ts';

/** The port opens only after every module has started, search included, so an answer means ready. */
@Public()
@Controller('health')
export class HealthController {
  @Get()
  async check(): Promise<{ status: 'ready' }> {
    await dbPing();
    return { status: 'ready' };
  }
}
