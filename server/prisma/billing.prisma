enum SubscriptionStatus {
  trialing
  active
  past_due
  cancelled
  expired

  @@map("subscription_status")
}

enum PaymentStatus {
  succeeded
  failed
  refunded

  @@map("payment_status")
}

model Subscription {
  orgId            String             @id @db.Uuid
  plan             String
  status           SubscriptionStatus
  trialEndsAt      DateTime?          @db.Timestamptz(3)
  currentPeriodEnd DateTime?          @db.Timestamptz(3)
  pastDueSince     DateTime?          @db.Timestamptz(3)
  /// When the status became cancelled or expired.
  endedAt          DateTime?          @db.Timestamptz(3)

  @@map("subscriptions")
}

model Payment {
  id       String
  orgId    String        @db.Uuid
  amount   Int
  currency String
  status   PaymentStatus
  paidAt   DateTime      @db.Timestamptz(3)

  @@id([orgId, id])
  @@map("payments")
}
