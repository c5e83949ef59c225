model User {
  id              String       @id @default(uuid()) @db.Uuid
  email           String       @unique
  displayName     String?
  phone           String?
  notificationsOn Boolean      @default(true)
  locale          String       @default("en")
  createdAt       DateTime     @default(now()) @db.Timestamptz(3)
  memberships     Membership[]

  @@map("users")
}

model SignInCode {
  email        String   @id
  codeHash     String
  attemptCount Int      @default(0)
  expiresAt    DateTime @db.Timestamptz(3)

  @@map("sign_in_codes")
}

model Session {
  id                String   @id @db.Uuid
  userId            String   @db.Uuid
  tokenHash         String
  previousTokenHash String?
  expiresAt         DateTime @db.Timestamptz(3)

  @@map("sessions")
}

model RateLimit {
  key          String   @id
  requestCount Int
  expiresAt    DateTime @db.Timestamptz(3)

  @@map("rate_limits")
}
