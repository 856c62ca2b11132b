import { Module } from '@nestjs/common';
import { PhotosModule } from '../photos/photos.module.ts';
import { ProfilePhotoService } from './profile-photo.service.ts';
import { ProfilesController } from './profiles.controller.ts';

@Module({
  imports: [PhotosModule],
  controllers: [ProfilesController],
  providers: [ProfilePhotoService],
})
export class ProfilesModule {}
