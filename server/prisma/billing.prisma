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

/// One report of the subscription's state. The Subscription row is derived from all of them.
model SubscriptionChange {
  /// The id of the billing event, or a random one for the operator command.
  id               String
  orgId            String             @db.Uuid
  occurredAt       DateTime           @db.Timestamptz(3)
  plan             String
  status           SubscriptionStatus
  trialEndsAt      DateTime?          @db.Timestamptz(3)
  currentPeriodEnd DateTime?          @db.Timestamptz(3)

  @@id([orgId, id])
  @@map("subscription_changes")
}

model Payment {
  id        String
  orgId     String        @db.Uuid
  amount    Int
  currency  String
  status    PaymentStatus
  paidAt    DateTime      @db.Timestamptz(3)
  /// The occurredAt of the billing event that wrote this row.
  changedAt DateTime?     @db.Timestamptz(3)

  @@id([orgId, id])
  @@map("payments")
}
