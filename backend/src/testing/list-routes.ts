import { posix } from 'node:path';
import { type INestApplication, RequestMethod } from '@nestjs/common';
import { METHOD_METADATA, PATH_METADATA } from '@nestjs/common/constants.js';
import {
  DiscoveryService,
  MetadataScanner,
  ModulesContainer,
} from '@nestjs/core';
import type { InjectOptions } from 'fastify';

export type Route = { method: InjectOptions['method']; path: string };

/** Every route of every controller in the running app, with paths such as `/api/ads/:id`. */
export function listRoutes(app: INestApplication): Route[] {
  const controllers = new DiscoveryService(
    app.get(ModulesContainer),
  ).getControllers();
  return controllers.flatMap(({ instance }) =>
    new MetadataScanner()
      .getAllMethodNames(Object.getPrototypeOf(instance))
      .map((name) => instance[name])
      .filter((handler) => Reflect.hasMetadata(METHOD_METADATA, handler))
      .map((handler) => ({
        method: RequestMethod[
          Reflect.getMetadata(METHOD_METADATA, handler)
        ] as Route['method'],
        path: posix
          .join(
            '/api',
            Reflect.getMetadata(PATH_METADATA, instance.constructor),
            Reflect.getMetadata(PATH_METADATA, handler),
          )
          .replace(/\/$/, ''),
      })),
  );
}
