import {
  type BlockChange,
  blockChangeSchema,
  type Conversation,
  conversationSchema,
  idParamsSchema,
  type InboxPage,
  inboxPageSchema,
  type InboxQuery,
  inboxQuerySchema,
  type MessagesPage,
  messagesPageSchema,
  type MessagesQuery,
  messagesQuerySchema,
  type NewConversation,
  newConversationSchema,
  type ReadMarker,
  readMarkerSchema,
} from '@flatshare/contract';
import { Body, Controller, Get, Param, Post, Put, Query } from '@nestjs/common';
import { notFound } from '../api-error.ts';
import { CurrentViewer, type Viewer } from '../auth/viewer.ts';
import { Clock } from '../clock.ts';
import { dbFindOwnConversation } from '../db/functions/conversations.ts';
import {
  dbCountUnread,
  dbFindInboxRow,
  dbGetInboxRows,
} from '../db/functions/inbox.ts';
import { dbGetMessages, dbMarkMessagesRead } from '../db/functions/messages.ts';
import { Replies } from '../http/replies.ts';
import { loadNewestFirstPage } from '../newest-first-page.ts';
import { ConversationsService } from './conversations.service.ts';
import { toConversation, toMessage } from './present-conversation.ts';

export const INBOX_PAGE_SIZE = 30;
const MESSAGES_PAGE_SIZE = 50;

@Controller('conversations')
export class ConversationsController {
  constructor(
    private readonly clock: Clock,
    private readonly conversations: ConversationsService,
  ) {}

  @Get()
  @Replies({ schema: inboxPageSchema })
  async list(
    @CurrentViewer() viewer: Viewer,
    @Query({ schema: inboxQuerySchema }) { cursor }: InboxQuery,
  ): Promise<InboxPage> {
    const { rows, nextCursor } = await loadNewestFirstPage({
      cursor,
      size: INBOX_PAGE_SIZE,
      load: (range) => dbGetInboxRows({ userId: viewer.id, ...range }),
      positionOf: ({ conversation }) => ({
        time: conversation.lastMessageAt,
        id: conversation.id,
      }),
    });
    return {
      conversations: rows.map((row) =>
        toConversation({ row, viewerId: viewer.id }),
      ),
      unreadTotal: await dbCountUnread(viewer.id),
      nextCursor,
    };
  }

  @Post()
  @Replies({ status: 201, schema: conversationSchema })
  async start(
    @CurrentViewer() viewer: Viewer,
    @Body({ schema: newConversationSchema }) opening: NewConversation,
  ): Promise<Conversation> {
    const id = await this.conversations.start({ ...opening, viewer });
    return this.get(viewer, { id });
  }

  @Get(':id')
  @Replies({ schema: conversationSchema })
  async get(
    @CurrentViewer() viewer: Viewer,
    @Param({ schema: idParamsSchema }) { id }: { id: string },
  ): Promise<Conversation> {
    const row = await dbFindInboxRow({ conversationId: id, userId: viewer.id });
    if (!row) throw notFound();
    return toConversation({ row, viewerId: viewer.id });
  }

  @Get(':id/messages')
  @Replies({ schema: messagesPageSchema })
  async listMessages(
    @CurrentViewer() viewer: Viewer,
    @Param({ schema: idParamsSchema }) { id }: { id: string },
    @Query({ schema: messagesQuerySchema }) bounds: MessagesQuery,
  ): Promise<MessagesPage> {
    const own = { conversationId: id, userId: viewer.id };
    if (!(await dbFindOwnConversation(own))) throw notFound();
    const rows = await dbGetMessages({
      ...bounds,
      conversationId: id,
      limit: MESSAGES_PAGE_SIZE + 1,
    });
    return {
      messages: rows
        .slice(0, MESSAGES_PAGE_SIZE)
        .sort((first, second) => first.position - second.position)
        .map(toMessage),
      hasMore: rows.length > MESSAGES_PAGE_SIZE,
    };
  }

  @Put(':id/read')
  @Replies({ status: 204 })
  async markRead(
    @CurrentViewer() viewer: Viewer,
    @Param({ schema: idParamsSchema }) { id }: { id: string },
    @Body({ schema: readMarkerSchema }) { position }: ReadMarker,
  ): Promise<void> {
    const own = { conversationId: id, userId: viewer.id };
    if (!(await dbFindOwnConversation(own))) throw notFound();
    await dbMarkMessagesRead({ ...own, position, now: this.clock.now() });
  }

  @Put(':id/block')
  @Replies({ schema: conversationSchema })
  async setBlocked(
    @CurrentViewer() viewer: Viewer,
    @Param({ schema: idParamsSchema }) { id }: { id: string },
    @Body({ schema: blockChangeSchema }) { blocked }: BlockChange,
  ): Promise<Conversation> {
    await this.conversations.setBlocked({
      conversationId: id,
      userId: viewer.id,
      isBlocked: blocked,
    });
    return this.get(viewer, { id });
  }
}
