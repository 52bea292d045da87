export const maintenanceChanges = `
ALTER TABLE jobs ADD "foreign" TEXT;
ALTER TABLE jobs ADD work TEXT NOT NULL DEFAULT '[]';
ALTER TABLE jobs ADD costSummed INTEGER NOT NULL DEFAULT 0;

ALTER TABLE reminders ADD donePiece INTEGER NOT NULL DEFAULT 0;
ALTER TABLE reminders ADD doneAt INTEGER;
ALTER TABLE reminders ADD startedByWork INTEGER NOT NULL DEFAULT 0;
ALTER TABLE reminders ADD paperId TEXT;
CREATE INDEX remindersOfWork ON reminders (doneBy);

CREATE TABLE papers (
  id TEXT PRIMARY KEY, vehicleId TEXT NOT NULL, type TEXT NOT NULL, title TEXT NOT NULL, number TEXT NOT NULL,
  note TEXT NOT NULL, addedOn TEXT NOT NULL, expiresOn TEXT, renewsId TEXT
);
CREATE TABLE tireSets (
  id TEXT PRIMARY KEY, vehicleId TEXT NOT NULL, name TEXT NOT NULL, season TEXT NOT NULL, size TEXT NOT NULL,
  storage TEXT NOT NULL, note TEXT NOT NULL, boughtOn TEXT, fittedAt INTEGER, retired INTEGER NOT NULL
);
CREATE TABLE ownGarages (
  id TEXT PRIMARY KEY, name TEXT NOT NULL, phone TEXT NOT NULL, lat REAL, lng REAL, starred INTEGER NOT NULL,
  services TEXT NOT NULL, hours TEXT NOT NULL, address TEXT NOT NULL
);
`;
