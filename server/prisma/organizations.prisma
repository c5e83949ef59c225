enum Role {
  admin
  security
  user

  @@map("member_role")
}

model Organization {
  id                     String       @id @default(uuid()) @db.Uuid
  name                   String
  timezone               String
  requireHostApproval    Boolean      @default(false)
  securityCanApprove     Boolean      @default(false)
  photoRequired          Boolean      @default(false)
  autoCheckoutHour       Int?
  /// The last change of autoCheckoutHour or timezone. Earlier cutoffs close no visit.
  autoCheckoutChangedAt  DateTime?    @db.Timestamptz(3)
  /// Finished visits are anonymized after this many days; null keeps them.
  retentionDays          Int?
  changeSeq              Int          @default(1)
  /// The changeSeq at which requireHostApproval was last turned on.
  hostApprovalEnabledSeq Int          @default(0)
  /// The changeSeq at which photoRequired was last turned on.
  photoRequiredEnabledSeq Int         @default(0)
  createdAt              DateTime     @db.Timestamptz(3)
  memberships            Membership[]

  @@map("organizations")
}

model Membership {
  id              String       @default(uuid()) @db.Uuid
  orgId           String       @db.Uuid
  userId          String       @db.Uuid
  role            Role
  departmentId    String?      @db.Uuid
  active          Boolean      @default(true)
  invitedEmail    String
  invitedName     String?
  accepted        Boolean      @default(false)
  changeSeq       Int
  /// The changeSeq of the last change to role or active. An older cursor resets the device cache.
  accessChangeSeq Int          @default(0)
  user            User         @relation(fields: [userId], references: [id])
  organization    Organization @relation(fields: [orgId], references: [id])

  @@id([orgId, id])
  @@unique([orgId, userId])
  @@map("memberships")
}

model Department {
  id        String  @default(uuid()) @db.Uuid
  orgId     String  @db.Uuid
  name      String
  archived  Boolean @default(false)
  changeSeq Int

  @@id([orgId, id])
  @@map("departments")
}

model VisitorType {
  id        String  @default(uuid()) @db.Uuid
  orgId     String  @db.Uuid
  name      String
  sortOrder Int
  archived  Boolean @default(false)
  changeSeq Int

  @@id([orgId, id])
  @@map("visitor_types")
}

model Purpose {
  id        String  @default(uuid()) @db.Uuid
  orgId     String  @db.Uuid
  name      String
  category  String
  sortOrder Int
  archived  Boolean @default(false)
  changeSeq Int

  @@id([orgId, id])
  @@map("purposes")
}

model AuditEntry {
  id       String   @default(uuid()) @db.Uuid
  orgId    String   @db.Uuid
  actorId  String
  /// `<subject>.<verb>`, for example `member.update`.
  action   String
  targetId String?  @db.Uuid
  before   Json
  after    Json
  at       DateTime @db.Timestamptz(3)

  @@id([orgId, id])
  @@map("audit_entries")
}
