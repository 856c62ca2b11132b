import {
  type NotificationSettings,
  notificationSettingsSchema,
  type Profile,
  type ProfileInput,
  profileInputSchema,
  profileSchema,
} from '@flatshare/contract';
import { Body, Controller, Get, Put } from '@nestjs/common';
import { CurrentViewer, type Viewer } from '../auth/viewer.ts';
import { Clock } from '../clock.ts';
import { dbFindProfile, dbUpdateProfile } from '../db/functions/profiles.ts';
import type { ProfileRow } from '../db/schema/accounts.ts';
import { Replies } from '../http/replies.ts';
import { toOwnProfile } from './own-profile.ts';

@Controller('profile')
export class ProfilesController {
  constructor(private readonly clock: Clock) {}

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

  private present(row: ProfileRow | undefined): Profile {
    return toOwnProfile({ row, now: this.clock.now() });
  }
}
