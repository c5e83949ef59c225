/// Holds ids only, so that erasing a visitor needs no change here.
model RollCall {
  id        String    @db.Uuid
  orgId     String    @db.Uuid
  /// The ids of roll calls that other devices started for the same emergency.
  mergedIds String[]  @db.Uuid
  startedAt DateTime  @db.Timestamptz(3)
  startedBy String    @db.Uuid
  endedAt   DateTime? @db.Timestamptz(3)
  endedBy   String?   @db.Uuid
  visitIds  String[]  @db.Uuid
  /// visitId to its latest mark.
  marks     Json
  changeSeq Int

  @@id([orgId, id])
  @@map("roll_calls")
}

model WatchlistEntry {
  id        String  @default(uuid()) @db.Uuid
  orgId     String  @db.Uuid
  name      String
  phone     String?
  reason    String
  /// The row stays, emptied, so that the change feed can report its removal.
  deleted   Boolean @default(false)
  changeSeq Int

  @@id([orgId, id])
  @@map("watchlist_entries")
}

enum WatchlistDecisionKind {
  admitted
  refused

  @@map("watchlist_decision_kind")
}

model WatchlistDecision {
  id       String                @db.Uuid
  orgId    String                @db.Uuid
  /// A refused walk-in has no visit with this id.
  visitId  String                @db.Uuid
  entryIds String[]              @db.Uuid
  decision WatchlistDecisionKind
  actorId  String                @db.Uuid
  at       DateTime              @db.Timestamptz(3)

  @@id([orgId, id])
  @@map("watchlist_decisions")
}
