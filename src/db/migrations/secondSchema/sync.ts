export const syncChanges = `
ALTER TABLE versions ADD unseenFields TEXT;
CREATE TABLE unreadRecords (id TEXT PRIMARY KEY, vehicleId TEXT, envelope TEXT NOT NULL);
`;
