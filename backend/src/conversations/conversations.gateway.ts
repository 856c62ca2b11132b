import { outgoingMessageSchema, type SendResult } from '@flatshare/contract';
import {
  ConnectedSocket,
  MessageBody,
  SubscribeMessage,
  WebSocketGateway,
} from '@nestjs/websockets';
import { invalidInput } from '../api-error.ts';
import { SessionsService } from '../auth/sessions.service.ts';
import { toApiError } from '../http/to-api-error.ts';
import type { UserSocket } from '../realtime/user-socket.ts';
import { ConversationsService } from './conversations.service.ts';

@WebSocketGateway()
export class ConversationsGateway {
  constructor(
    private readonly sessions: SessionsService,
    private readonly conversations: ConversationsService,
  ) {}

  /** The result is the acknowledgement, so a refusal is returned and not thrown. */
  @SubscribeMessage('message.send')
  async send(
    @ConnectedSocket() socket: UserSocket,
    @MessageBody() payload: unknown,
  ): Promise<SendResult> {
    try {
      const { data, error } = outgoingMessageSchema.safeParse(payload);
      if (error) throw invalidInput(error.issues);
      // The order to disconnect can be lost between servers; the session row cannot.
      const sender = await this.sessions.resume(socket.data.sessionId);
      const message = await this.conversations.send({
        ...data,
        senderId: sender.id,
      });
      return { message };
    } catch (error) {
      return { error: toApiError(error).body };
    }
  }
}
