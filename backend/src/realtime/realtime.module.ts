import { Global, Module } from '@nestjs/common';
import { RealtimeGateway } from './realtime.gateway.ts';

@Global()
@Module({ providers: [RealtimeGateway], exports: [RealtimeGateway] })
export class RealtimeModule {}
