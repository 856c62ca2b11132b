import { Module } from '@nestjs/common';
import { Env } from '../env.ts';
import { PurchasesController } from './purchases.controller.ts';
import { PurchasesService } from './purchases.service.ts';
import {
  NoStoreValidator,
  ReceiptValidator,
  TestReceiptValidator,
} from './receipt-validator.ts';

@Module({
  controllers: [PurchasesController],
  providers: [
    PurchasesService,
    {
      provide: ReceiptValidator,
      inject: [Env],
      useFactory: (env: Env) =>
        env.isProduction ? new NoStoreValidator() : new TestReceiptValidator(),
    },
  ],
})
export class PurchasesModule {}
