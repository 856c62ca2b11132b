import { applyDecorators, HttpCode } from '@nestjs/common';
import { ApiResponse } from '@nestjs/swagger';
import type { z } from 'zod';

/** Sets a route's success status, and describes its reply in the OpenAPI document. */
export function Replies({
  status = 200,
  schema,
}: {
  status?: number;
  schema?: z.ZodType;
}): MethodDecorator {
  return applyDecorators(
    HttpCode(status),
    ApiResponse({ status, standardSchema: schema }),
  );
}
