import {
  type CodeRequest,
  codeRequestSchema,
  type TokenReply,
  tokenReplySchema,
  type TokenRequest,
  tokenRequestSchema,
} from '@flatshare/contract';
import { Body, Controller, Delete, Ip, Post } from '@nestjs/common';
import { dbDeleteSession } from '../db/functions/sign-in.ts';
import { Replies } from '../http/replies.ts';
import { RealtimeService } from '../realtime/realtime.service.ts';
import { SignInService } from './sign-in.service.ts';
import { CurrentViewer, Public, type Viewer } from './viewer.ts';

@Controller('auth')
export class AuthController {
  constructor(
    private readonly signIn: SignInService,
    private readonly realtime: RealtimeService,
  ) {}

  @Public()
  @Post('code')
  @Replies({ status: 204 })
  sendCode(
    @Body({ schema: codeRequestSchema }) request: CodeRequest,
    @Ip() networkAddress: string,
  ): Promise<void> {
    return this.signIn.sendCode({ ...request, networkAddress });
  }

  @Public()
  @Post('token')
  @Replies({ schema: tokenReplySchema })
  async redeemCode(
    @Body({ schema: tokenRequestSchema }) request: TokenRequest,
    @Ip() networkAddress: string,
  ): Promise<TokenReply> {
    return {
      token: await this.signIn.redeemCode({ ...request, networkAddress }),
    };
  }

  @Delete('token')
  @Replies({ status: 204 })
  async signOut(@CurrentViewer() viewer: Viewer): Promise<void> {
    await dbDeleteSession(viewer.sessionId);
    this.realtime.disconnectSession(viewer.sessionId);
  }
}
