enum NotificationKind {
  arrival
  approval_needed
  status
  message

  @@map("notification_kind")
}

model Notification {
  id        String           @db.Uuid
  orgId     String           @db.Uuid
  userId    String           @db.Uuid
  kind      NotificationKind
  /// Null when the recipient may not see the visit.
  visitId   String?          @db.Uuid
  /// The template name and its parameters; the title is derived from them.
  content   Json
  read      Boolean
  /// The row stays so that the change feed can report its removal.
  deleted   Boolean
  createdAt DateTime         @db.Timestamptz(3)
  changeSeq Int

  @@id([orgId, id])
  @@map("notifications")
}

model PushDevice {
  /// The APNs or FCM token.
  token     String @id
  /// `ios` or `android`.
  platform  String
  /// The session that registered the token last. Its user receives the pushes.
  sessionId String @db.Uuid

  @@map("push_devices")
}
