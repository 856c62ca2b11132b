import { Module } from '@nestjs/common';
import { AdsModule } from './ads/ads.module.ts';
import { AuthModule } from './auth/auth.module.ts';
import { BasemapModule } from './basemap/basemap.module.ts';
import { ConversationsModule } from './conversations/conversations.module.ts';
import { DeletionModule } from './deletion/deletion.module.ts';
import { NoticesModule } from './notices/notices.module.ts';
import { PhotosModule } from './photos/photos.module.ts';
import { PlacesModule } from './places/places.module.ts';
import { ProfilesModule } from './profiles/profiles.module.ts';
import { PurchasesModule } from './purchases/purchases.module.ts';
import { RealtimeModule } from './realtime/realtime.module.ts';
import { RoomWantedModule } from './room-wanted/room-wanted.module.ts';
import { SamplesModule } from './samples/samples.module.ts';
import { SearchModule } from './search/search.module.ts';
import { SupportModule } from './support/support.module.ts';

@Module({
  imports: [
    AuthModule,
    RealtimeModule,
    NoticesModule,
    ProfilesModule,
    PlacesModule,
    BasemapModule,
    PhotosModule,
    AdsModule,
    SamplesModule,
    SearchModule,
    ConversationsModule,
    PurchasesModule,
    RoomWantedModule,
    SupportModule,
    DeletionModule,
  ],
})
export class AppModule {}
