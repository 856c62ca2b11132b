import {
  type NotificationSettings,
  notificationSettingsSchema,
  type Profile,
  type ProfileInput,
  profileInputSchema,
  profileSchema,
} from '@flatshare/contract';
import { Body, Controller, Delete, Get, Post, Put, Req } from '@nestjs/common';
import type { FastifyRequest } from 'fastify';
import { CurrentViewer, type Viewer } from '../auth/viewer.ts';
import { Clock } from '../clock.ts';
import { dbFindProfile, dbUpdateProfile } from '../db/functions/profiles.ts';
import type { ProfileRow } from '../db/schema/accounts.ts';
import { Replies } from '../http/replies.ts';
import { TakesPhoto } from '../http/takes-photo.ts';
import { readUploadedPhoto } from '../photos/read-uploaded-photo.ts';
import { RateLimiter } from '../rate-limiter.ts';
import { toOwnProfile } from './own-profile.ts';
import { ProfilePhotoService } from './profile-photo.service.ts';

@Controller('profile')
export class ProfilesController {
  constructor(
    private readonly clock: Clock,
    private readonly photos: ProfilePhotoService,
    private readonly limiter: RateLimiter,
  ) {}

  @Get()
  @Replies({ schema: profileSchema })
  async get(@CurrentViewer() { id }: Viewer): Promise<Profile> {
    return this.present(await dbFindProfile(id));
  }

  @Put()
  @Replies({ schema: profileSchema })
  async update(
    @CurrentViewer() { id }: Viewer,
    @Body({ schema: profileInputSchema }) changes: ProfileInput,
  ): Promise<Profile> {
    return this.present(await dbUpdateProfile({ id, changes }));
  }

  @Put('notifications')
  @Replies({ schema: profileSchema })
  async setNotifications(
    @CurrentViewer() { id }: Viewer,
    @Body({ schema: notificationSettingsSchema }) wanted: NotificationSettings,
  ): Promise<Profile> {
    const changes = {
      notifyMessages: wanted.messages,
      notifyStaleAds: wanted.staleAds,
      notifySavedSearches: wanted.savedSearches,
    };
    return this.present(await dbUpdateProfile({ id, changes }));
  }

  @Post('photo')
  @TakesPhoto()
  @Replies({ schema: profileSchema })
  async setPhoto(
    @CurrentViewer() { id }: Viewer,
    @Req() request: FastifyRequest,
  ): Promise<Profile> {
    await this.limiter.consume({ limit: 'uploads', subject: id });
    const bytes = await readUploadedPhoto(request);
    await this.photos.replace({ userId: id, bytes });
    return this.present(await dbFindProfile(id));
  }

  @Delete('photo')
  @Replies({ schema: profileSchema })
  async removePhoto(@CurrentViewer() { id }: Viewer): Promise<Profile> {
    await this.photos.replace({ userId: id });
    return this.present(await dbFindProfile(id));
  }

  private present(row: ProfileRow | undefined): Profile {
    return toOwnProfile({ row, now: this.clock.now() });
  }
}
