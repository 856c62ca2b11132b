import { Module } from '@nestjs/common';
import { RoomWantedController } from './room-wanted.controller.ts';

@Module({ controllers: [RoomWantedController] })
export class RoomWantedModule {}
