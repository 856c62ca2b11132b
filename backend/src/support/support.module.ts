import { Module } from '@nestjs/common';
import { PhotosModule } from '../photos/photos.module.ts';
import { SupportController } from './support.controller.ts';

@Module({ imports: [PhotosModule], controllers: [SupportController] })
export class SupportModule {}
