import { Module } from '@nestjs/common';
import { ConversationsController } from './conversations.controller.ts';
import { ConversationsGateway } from './conversations.gateway.ts';
import { ConversationsService } from './conversations.service.ts';

@Module({
  controllers: [ConversationsController],
  providers: [ConversationsService, ConversationsGateway],
})
export class ConversationsModule {}
