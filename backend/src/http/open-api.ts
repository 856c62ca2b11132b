import { apiErrorSchema } from '@flatshare/contract';
import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import {
  DocumentBuilder,
  type OpenAPIObject,
  SwaggerModule,
} from '@nestjs/swagger';
import { API_PREFIX } from './api-path.ts';

function buildDocument(app: NestFastifyApplication): OpenAPIObject {
  const description = new DocumentBuilder()
    .setOpenAPIVersion('3.1.0')
    .setTitle('Flatshare Finding')
    .setDescription('Money is in pence, and times are in UTC.')
    .setVersion('1')
    .addBearerAuth()
    .addSecurityRequirements('bearer')
    .addGlobalResponse({
      status: 'default',
      description: 'A refusal or a failure.',
      standardSchema: apiErrorSchema,
    })
    .build();
  return SwaggerModule.createDocument(app, description);
}

/** Built on first use, from the contract's schemas on each route. */
export function serveOpenApi(app: NestFastifyApplication): void {
  SwaggerModule.setup(API_PREFIX, app, () => buildDocument(app), {
    ui: false,
    raw: ['json'],
    jsonDocumentUrl: `${API_PREFIX}/openapi.json`,
  });
}
