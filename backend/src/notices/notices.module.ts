import { Global, Module } from '@nestjs/common';
import { NoticesController } from './notices.controller.ts';
import { NoticesService } from './notices.service.ts';

@Global()
@Module({
  controllers: [NoticesController],
  providers: [NoticesService],
  exports: [NoticesService],
})
export class NoticesModule {}
