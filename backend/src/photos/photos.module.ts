import { Module } from '@nestjs/common';
import { ImageStore } from './image-store.ts';
import { ImagesController } from './images.controller.ts';

@Module({
  controllers: [ImagesController],
  providers: [ImageStore],
  exports: [ImageStore],
})
export class PhotosModule {}
