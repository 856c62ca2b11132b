import { Module } from '@nestjs/common';
import { PhotosModule } from '../photos/photos.module.ts';
import { DeletionController } from './deletion.controller.ts';
import { DeletionService } from './deletion.service.ts';
import { ExpiryScheduler } from './expiry.scheduler.ts';

@Module({
  imports: [PhotosModule],
  controllers: [DeletionController],
  providers: [DeletionService, ExpiryScheduler],
})
export class DeletionModule {}
