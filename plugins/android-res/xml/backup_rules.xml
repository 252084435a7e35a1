<?xml version="1.0" encoding="utf-8"?>
<!-- Android 11 and earlier. Only the database is backed up, not the session token or media. -->
<full-backup-content>
  <include domain="file" path="SQLite/" />
</full-backup-content>
