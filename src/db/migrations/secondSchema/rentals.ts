export const rentalChanges = `
ALTER TABLE contracts ADD renterAddress TEXT NOT NULL DEFAULT '';
ALTER TABLE contracts ADD dailyRate INTEGER;
ALTER TABLE contracts ADD distanceRate TEXT;
ALTER TABLE contracts ADD tankPrice INTEGER;
ALTER TABLE contracts ADD lateDayPrice INTEGER;
ALTER TABLE contracts ADD extensions TEXT NOT NULL DEFAULT '[]';
ALTER TABLE contracts ADD signature TEXT;
ALTER TABLE contracts ADD settledOn TEXT;
ALTER TABLE contracts ADD keepsDeposit INTEGER NOT NULL DEFAULT 1;
ALTER TABLE contracts ADD erasedOn TEXT;
CREATE INDEX contractsInOrder ON contracts (start);

ALTER TABLE instalments ADD paidByPayments INTEGER NOT NULL DEFAULT 0;
DROP INDEX unpaidInstalments;

ALTER TABLE reports ADD morePhotos TEXT NOT NULL DEFAULT '[]';
ALTER TABLE reports ADD newZones TEXT NOT NULL DEFAULT '[]';
ALTER TABLE reports ADD repairedZones TEXT NOT NULL DEFAULT '[]';
ALTER TABLE reports ADD corrections TEXT NOT NULL DEFAULT '[]';
ALTER TABLE reports ADD signedAt INTEGER;

CREATE TABLE agreements (
  id TEXT PRIMARY KEY, vehicleId TEXT NOT NULL, contractId TEXT NOT NULL, name TEXT NOT NULL, address TEXT NOT NULL,
  terms TEXT NOT NULL
);
CREATE INDEX agreementsOfContract ON agreements (contractId);

CREATE TABLE payments (
  id TEXT PRIMARY KEY, vehicleId TEXT NOT NULL, contractId TEXT NOT NULL, date TEXT NOT NULL, amount INTEGER NOT NULL,
  method TEXT
);
CREATE INDEX paymentsOfContract ON payments (contractId, amount);

CREATE TABLE charges (
  id TEXT PRIMARY KEY, vehicleId TEXT NOT NULL, contractId TEXT NOT NULL, type TEXT NOT NULL, zone TEXT,
  label TEXT NOT NULL, amount INTEGER NOT NULL, typed INTEGER NOT NULL
);
CREATE INDEX chargesOfContract ON charges (contractId, amount);

CREATE TABLE payouts (
  id TEXT PRIMARY KEY, vehicleId TEXT NOT NULL, date TEXT NOT NULL, gross INTEGER NOT NULL, fees INTEGER NOT NULL,
  platform TEXT NOT NULL, reference TEXT NOT NULL, tripStart TEXT, tripEnd TEXT
);
CREATE INDEX payoutsInOrder ON payouts (vehicleId, date);

CREATE TABLE rentalRates (
  id TEXT PRIMARY KEY, vehicleId TEXT NOT NULL, dailyRate INTEGER, distanceRate TEXT, tankPrice INTEGER,
  lateDayPrice INTEGER, deposit INTEGER, dailyAllowance INTEGER
);
`;
