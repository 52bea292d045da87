export const syncChanges = `
ALTER TABLE versions ADD unseenFields TEXT;
ALTER TABLE versions ADD withParent INTEGER NOT NULL DEFAULT 0;
ALTER TABLE versions ADD writtenAt INTEGER;
ALTER TABLE versions ADD moved INTEGER NOT NULL DEFAULT 0;
UPDATE versions SET writtenAt = 0 WHERE outbox IS NOT NULL AND updatedAt > 0;
CREATE TRIGGER recordMoved AFTER UPDATE OF vehicleId ON versions
WHEN new.outbox IS NOT NULL AND new.vehicleId <> old.vehicleId BEGIN
  UPDATE versions SET moved = 1 WHERE id = new.id;
END;
-- The server may have erased the file with the vehicle that it came from.
CREATE TRIGGER fileMoved AFTER UPDATE OF vehicleId ON attachments WHEN new.vehicleId <> old.vehicleId BEGIN
  UPDATE attachments SET uploadState = 'pending' WHERE id = new.id;
END;
CREATE TABLE unreadRecords (id TEXT PRIMARY KEY, vehicleId TEXT, envelope TEXT NOT NULL);
`;
