import { defineConfig } from 'prisma/config';

// `prisma generate` downloads the schema engine without using it. Migrations are SQL files run by
// node-pg-migrate, so any existing executable satisfies the check.
process.env.PRISMA_SCHEMA_ENGINE_BINARY ??= process.execPath;

export default defineConfig({ schema: 'prisma' });
