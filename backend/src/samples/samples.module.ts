import { Module } from '@nestjs/common';
import { PhotosModule } from '../photos/photos.module.ts';
import { SamplesService } from './samples.service.ts';

@Module({ imports: [PhotosModule], providers: [SamplesService] })
export class SamplesModule {}
