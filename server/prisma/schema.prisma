// The SQL files in migrations/ own tables, foreign keys and indexes. These files describe the
// columns to the client; test/database/schema.test.ts keeps both in step.

generator client {
  provider            = "prisma-client"
  output              = "../src/generated/prisma"
  previewFeatures     = ["strictUndefinedChecks"]
  importFileExtension = "ts"
}

datasource db {
  provider = "postgresql"
}
