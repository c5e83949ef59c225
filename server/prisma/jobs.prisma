model JobWorker {
  id          String   @id
  heartbeatAt DateTime @db.Timestamptz(3)

  @@map("job_workers")
}
