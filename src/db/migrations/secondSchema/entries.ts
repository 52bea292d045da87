export const entryChanges = `
CREATE TABLE deletedEntries (
  id TEXT PRIMARY KEY, vehicleId TEXT, deletedAt INTEGER NOT NULL, records TEXT NOT NULL, completions TEXT NOT NULL
);

ALTER TABLE vehicles ADD vin TEXT NOT NULL DEFAULT '';
ALTER TABLE vehicles ADD notes TEXT NOT NULL DEFAULT '';
ALTER TABLE vehicles ADD borrowed INTEGER;
ALTER TABLE vehicles ADD sale TEXT;

ALTER TABLE expenses ADD generated TEXT;
ALTER TABLE expenses ADD "foreign" TEXT;
CREATE INDEX paidAbroad ON expenses (date) WHERE "foreign" IS NOT NULL;
-- Most expenses are fill-ups, which the sums by month answer for.
CREATE INDEX costsBesideFills ON expenses (vehicleId, category, date, amount, source, seriesId) WHERE source <> 'fill';
ALTER TABLE series ADD interrupted TEXT;
ALTER TABLE series ADD rescheduled TEXT;
`;
