enum VisitStatus {
  expected
  pending_approval
  checked_in
  declined
  checked_out
  cancelled

  @@map("visit_status")
}

enum VisitAction {
  check_in
  check_out
  approve
  decline
  cancel

  @@map("visit_action")
}

enum VisitEventKind {
  created
  status_change
  edited

  @@map("visit_event_kind")
}

model Visit {
  id                     String      @db.Uuid
  orgId                  String      @db.Uuid
  name                   String
  phone                  String
  company                String?
  typeId                 String      @db.Uuid
  purposeId              String      @db.Uuid
  departmentId           String      @db.Uuid
  hostUserId             String?     @db.Uuid
  note                   String?
  visitorEmail           String?
  /// The random content of an expected visit's QR pass.
  passToken              String?     @db.Uuid
  anonymizedAt           DateTime?   @db.Timestamptz(3)
  photoKey               String?
  /// True once a photo exists, also while it waits on a device for upload.
  hasPhoto               Boolean
  badgeNo                Int?
  /// The organization's local date, YYYY-MM-DD, within which badgeNo is unique.
  badgeDate              String?
  provisionalBadge       String?
  /// Issued by further desks that checked the same visitor in while offline.
  otherProvisionalBadges String[]
  status                 VisitStatus
  statusChangedBy        String
  expectedAt             DateTime?   @db.Timestamptz(3)
  waitingSince           DateTime?   @db.Timestamptz(3)
  checkedInAt            DateTime?   @db.Timestamptz(3)
  checkedInBy            String?     @db.Uuid
  checkedOutAt           DateTime?   @db.Timestamptz(3)
  autoCheckedOut         Boolean
  /// checkedInAt, else expectedAt, else createdAt. Date filters and history order use it.
  visitAt                DateTime    @db.Timestamptz(3)
  createdBy              String      @db.Uuid
  createdAt              DateTime    @db.Timestamptz(3)
  updatedAt              DateTime    @db.Timestamptz(3)
  changeSeq              Int
  searchKey              String
  /// Field name to the timestamp and deviceId of its latest edit.
  fieldStamps            Json
  /// Their devices receive the visit as a removal.
  formerHostUserIds      String[]    @db.Uuid

  @@id([orgId, id])
  @@map("visits")
}

model VisitEvent {
  id              String         @db.Uuid
  orgId           String         @db.Uuid
  visitId         String         @db.Uuid
  kind            VisitEventKind
  action          VisitAction?
  fromStatus      VisitStatus?
  toStatus        VisitStatus?
  /// A userId, or "system".
  actorId         String
  reason          String?
  changedFields   String[]
  /// Settings that did not apply because they were turned on while the device was offline.
  ignoredSettings String[]
  at              DateTime       @db.Timestamptz(3)
  changeSeq       Int

  @@id([orgId, id])
  @@map("visit_events")
}

model Message {
  id       String   @db.Uuid
  orgId    String   @db.Uuid
  visitId  String   @db.Uuid
  authorId String   @db.Uuid
  body     String
  at       DateTime @db.Timestamptz(3)

  @@id([orgId, id])
  @@map("messages")
}

model Device {
  orgId        String @db.Uuid
  userId       String @db.Uuid
  deviceId     String @db.Uuid
  deviceNumber Int

  @@id([orgId, userId, deviceId])
  @@map("devices")
}

model StoredMutationResult {
  id     String @db.Uuid
  orgId  String @db.Uuid
  result Json

  @@id([orgId, id])
  @@map("mutation_results")
}
