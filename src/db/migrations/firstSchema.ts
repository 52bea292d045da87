export const firstSchema = `
CREATE TABLE vehicles (
  id TEXT PRIMARY KEY, name TEXT NOT NULL, make TEXT NOT NULL, model TEXT NOT NULL, year INTEGER, plate TEXT NOT NULL,
  fuel TEXT NOT NULL, secondFuel TEXT, specId TEXT, distanceUnit TEXT NOT NULL, initialOdometer INTEGER NOT NULL,
  addedOn TEXT NOT NULL, purchaseDate TEXT, purchasePrice INTEGER, purchaseOdometer INTEGER, city TEXT NOT NULL,
  photoId TEXT, archived INTEGER NOT NULL, sample INTEGER NOT NULL,
  currentOdometer INTEGER NOT NULL DEFAULT 0, earliestOdometer INTEGER NOT NULL DEFAULT 0
);

CREATE TABLE fills (
  id TEXT PRIMARY KEY, vehicleId TEXT NOT NULL, date TEXT NOT NULL, odometer INTEGER NOT NULL, fuel TEXT NOT NULL,
  quantity INTEGER NOT NULL, total INTEGER, unitPrice INTEGER, fullTank INTEGER NOT NULL, missedBefore INTEGER NOT NULL,
  confirmed INTEGER NOT NULL, excludedDistance INTEGER NOT NULL, station TEXT NOT NULL, note TEXT NOT NULL,
  search TEXT NOT NULL, marked INTEGER NOT NULL, tankDistance INTEGER, tankQuantity INTEGER, reach INTEGER
);
CREATE INDEX fillsInOrder ON fills (vehicleId, date, odometer, search);
CREATE INDEX markedFills ON fills (vehicleId) WHERE marked;

CREATE TABLE jobs (
  id TEXT PRIMARY KEY, vehicleId TEXT NOT NULL, type TEXT NOT NULL, date TEXT NOT NULL, odometer INTEGER, cost INTEGER,
  garage TEXT NOT NULL, garageId TEXT, note TEXT NOT NULL, search TEXT NOT NULL, marked INTEGER NOT NULL
);
CREATE INDEX jobsInOrder ON jobs (vehicleId, date, odometer);
CREATE INDEX markedJobs ON jobs (vehicleId) WHERE marked;

CREATE TABLE readings (
  id TEXT PRIMARY KEY, vehicleId TEXT NOT NULL, date TEXT NOT NULL, odometer INTEGER NOT NULL, marked INTEGER NOT NULL
);
CREATE INDEX readingsInOrder ON readings (vehicleId, date, odometer);
CREATE INDEX markedReadings ON readings (vehicleId) WHERE marked;

CREATE TABLE expenses (
  id TEXT PRIMARY KEY, vehicleId TEXT NOT NULL, category TEXT NOT NULL, amount INTEGER NOT NULL, date TEXT NOT NULL,
  note TEXT NOT NULL, seriesId TEXT, period INTEGER, search TEXT NOT NULL, source TEXT NOT NULL
);
CREATE INDEX expensesInOrder ON expenses (vehicleId, date, category, search);
CREATE INDEX occurrences ON expenses (seriesId) WHERE seriesId IS NOT NULL;

CREATE TABLE series (
  id TEXT PRIMARY KEY, vehicleId TEXT NOT NULL, category TEXT NOT NULL, note TEXT NOT NULL, repeat TEXT NOT NULL,
  startDate TEXT NOT NULL, endDate TEXT, prices TEXT NOT NULL, nextDate TEXT
);

CREATE TABLE reminders (
  id TEXT PRIMARY KEY, vehicleId TEXT NOT NULL, type TEXT NOT NULL, title TEXT NOT NULL, intervalDays INTEGER,
  intervalMonths INTEGER, intervalDistance INTEGER, lastDoneDate TEXT, lastDoneOdometer INTEGER, dueDate TEXT,
  dueOdometer INTEGER, leadDays INTEGER NOT NULL, leadDistance INTEGER NOT NULL, anniversary TEXT, snoozedUntil TEXT,
  doneOn TEXT, doneBy TEXT, successorId TEXT NOT NULL
);
CREATE INDEX remindersOfVehicle ON reminders (vehicleId, doneOn);

CREATE TABLE attachments (
  id TEXT PRIMARY KEY, vehicleId TEXT NOT NULL, ownerId TEXT NOT NULL, fileType TEXT NOT NULL, name TEXT NOT NULL,
  bytes INTEGER NOT NULL, uploadState TEXT NOT NULL DEFAULT 'pending'
);
CREATE INDEX attachmentsOfOwner ON attachments (ownerId);

CREATE TABLE contracts (
  id TEXT PRIMARY KEY, vehicleId TEXT NOT NULL, renterName TEXT NOT NULL, renterLicence TEXT NOT NULL,
  renterContact TEXT NOT NULL, start TEXT NOT NULL, "end" TEXT NOT NULL, price INTEGER NOT NULL, deposit INTEGER NOT NULL,
  allowance INTEGER, schedule TEXT NOT NULL, state TEXT NOT NULL, pdfId TEXT, search TEXT NOT NULL
);
CREATE INDEX contractsOfVehicle ON contracts (vehicleId, state, start);

CREATE TABLE instalments (
  id TEXT PRIMARY KEY, vehicleId TEXT NOT NULL, contractId TEXT NOT NULL, dueDate TEXT NOT NULL, amount INTEGER NOT NULL,
  paidAt INTEGER
);
CREATE INDEX unpaidInstalments ON instalments (dueDate) WHERE paidAt IS NULL;
CREATE INDEX instalmentsOfContract ON instalments (contractId, dueDate);

CREATE TABLE reports (
  id TEXT PRIMARY KEY, vehicleId TEXT NOT NULL, contractId TEXT NOT NULL, phase TEXT NOT NULL, date TEXT NOT NULL,
  odometer INTEGER NOT NULL, fuelLevel INTEGER NOT NULL, zones TEXT NOT NULL, signatureId TEXT, pdfId TEXT,
  createdAt INTEGER NOT NULL, marked INTEGER NOT NULL
);
CREATE INDEX reportsInOrder ON reports (vehicleId, date, odometer);
CREATE INDEX reportsOfContract ON reports (contractId);
CREATE INDEX markedReports ON reports (vehicleId) WHERE marked;

CREATE TABLE favourites (
  id TEXT PRIMARY KEY, providerId TEXT NOT NULL, name TEXT NOT NULL, lat REAL NOT NULL, lng REAL NOT NULL,
  services TEXT NOT NULL, hours TEXT NOT NULL, address TEXT NOT NULL
);
CREATE TABLE currency (id TEXT PRIMARY KEY, code TEXT NOT NULL);
CREATE TABLE lessor (id TEXT PRIMARY KEY, name TEXT NOT NULL, address TEXT NOT NULL, terms TEXT NOT NULL);
CREATE TABLE entitlement (id TEXT PRIMARY KEY, plan TEXT NOT NULL, expiresAt INTEGER, lastVerifiedAt INTEGER NOT NULL);

CREATE TABLE versions (
  id TEXT PRIMARY KEY, kind TEXT NOT NULL, vehicleId TEXT, updatedAt INTEGER NOT NULL, writeId TEXT NOT NULL,
  deleted INTEGER NOT NULL, outbox TEXT
);
CREATE INDEX outbox ON versions (outbox) WHERE outbox IS NOT NULL;

CREATE TABLE deviceState (id TEXT PRIMARY KEY, value TEXT NOT NULL);

CREATE VIEW odometerLog AS
  SELECT id, 'fill' AS kind, vehicleId, date, odometer, marked FROM fills
  UNION ALL SELECT id, 'job', vehicleId, date, odometer, marked FROM jobs WHERE odometer IS NOT NULL
  UNION ALL SELECT id, 'report', vehicleId, date, odometer, marked FROM reports
  UNION ALL SELECT id, 'reading', vehicleId, date, odometer, marked FROM readings;

CREATE TABLE monthTotals (
  vehicleId TEXT NOT NULL, month TEXT NOT NULL, category TEXT NOT NULL, source TEXT NOT NULL, amount INTEGER NOT NULL,
  PRIMARY KEY (vehicleId, month, category, source)
) WITHOUT ROWID;

CREATE TABLE tankGroups (
  vehicleId TEXT NOT NULL, fuel TEXT NOT NULL, reach INTEGER NOT NULL, confirmed INTEGER NOT NULL, tanks INTEGER NOT NULL,
  distance INTEGER NOT NULL, quantity INTEGER NOT NULL,
  PRIMARY KEY (vehicleId, fuel, reach, confirmed)
) WITHOUT ROWID;

CREATE TABLE tankMonths (
  vehicleId TEXT NOT NULL, month TEXT NOT NULL, fuel TEXT NOT NULL, distance INTEGER NOT NULL, quantity INTEGER NOT NULL,
  PRIMARY KEY (vehicleId, month, fuel)
) WITHOUT ROWID;

CREATE TRIGGER expenseAdded AFTER INSERT ON expenses BEGIN ${countExpense('new', '+')} END;
CREATE TRIGGER expenseRemoved AFTER DELETE ON expenses BEGIN ${countExpense('old', '-')} END;
CREATE TRIGGER expenseChanged AFTER UPDATE ON expenses BEGIN ${countExpense('old', '-')} ${countExpense('new', '+')} END;

CREATE TRIGGER tankRemoved AFTER DELETE ON fills BEGIN ${countTank('old', '-')} END;
CREATE TRIGGER tankChanged AFTER UPDATE ON fills BEGIN ${countTank('old', '-')} ${countTank('new', '+')} END;

CREATE TRIGGER monthEmptied AFTER UPDATE ON monthTotals WHEN new.amount = 0 BEGIN
  DELETE FROM monthTotals WHERE (vehicleId, month, category, source) = (new.vehicleId, new.month, new.category, new.source);
END;
CREATE TRIGGER tankMonthEmptied AFTER UPDATE ON tankMonths WHEN new.distance = 0 BEGIN
  DELETE FROM tankMonths WHERE (vehicleId, month, fuel) = (new.vehicleId, new.month, new.fuel);
END;
CREATE TRIGGER tankGroupEmptied AFTER UPDATE ON tankGroups WHEN new.tanks = 0 BEGIN
  DELETE FROM tankGroups WHERE (vehicleId, fuel, reach, confirmed) = (new.vehicleId, new.fuel, new.reach, new.confirmed);
END;
`;

function countExpense(row: 'old' | 'new', sign: '+' | '-') {
  return `INSERT INTO monthTotals
    VALUES (${row}.vehicleId, substr(${row}.date, 1, 7), ${row}.category, ${row}.source, ${sign}${row}.amount)
    ON CONFLICT DO UPDATE SET amount = amount + excluded.amount;`;
}

export function countTank(row: 'old' | 'new', sign: '+' | '-') {
  return `INSERT INTO tankGroups
    SELECT ${row}.vehicleId, ${row}.fuel, ${row}.reach, ${row}.confirmed, ${sign}1, ${sign}${row}.tankDistance, ${sign}${row}.tankQuantity
    WHERE ${row}.reach IS NOT NULL
    ON CONFLICT DO UPDATE SET
      tanks = tanks + excluded.tanks, distance = distance + excluded.distance, quantity = quantity + excluded.quantity;
    INSERT INTO tankMonths
    SELECT ${row}.vehicleId, substr(${row}.date, 1, 7), ${row}.fuel, ${sign}${row}.tankDistance, ${sign}${row}.tankQuantity
    WHERE ${row}.reach IS NOT NULL
    ON CONFLICT DO UPDATE SET distance = distance + excluded.distance, quantity = quantity + excluded.quantity;`;
}
