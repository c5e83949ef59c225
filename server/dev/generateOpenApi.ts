import { writeFile } from 'node:fs/promises';
import { buildApp } from '../src/app.ts';
import type { Services } from '../src/services.ts';
import { createDevConfig } from './devConfig.ts';

const outputFile = process.argv[2] ?? new URL('../openapi.json', import.meta.url);

// Describing the routes calls no service and opens no connection.
const app = await buildApp(createDevConfig(), {} as Services);
await app.ready();
await writeFile(outputFile, `${JSON.stringify(app.swagger(), null, 2)}\n`);
await app.close();
