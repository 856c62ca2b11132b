import { Module } from '@nestjs/common';
import { ImageStore } from './image-store.ts';
import { ImagesController } from './images.controller.ts';
import { LooseImagesScheduler } from './loose-images.scheduler.ts';

@Module({
  controllers: [ImagesController],
  providers: [ImageStore, LooseImagesScheduler],
  exports: [ImageStore],
})
export class PhotosModule {}
