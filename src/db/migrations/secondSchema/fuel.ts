import { countTank } from '../firstSchema';

// SQLite can't make a column optional, so the odometer moves to a new one, and all that names it is made again.
export const fuelChanges = `
DROP VIEW odometerLog;
DROP INDEX fillsInOrder;
DROP TRIGGER tankChanged;
ALTER TABLE fills RENAME odometer TO requiredOdometer;
ALTER TABLE fills ADD odometer INTEGER;
UPDATE fills SET odometer = requiredOdometer;
ALTER TABLE fills DROP requiredOdometer;
ALTER TABLE fills ADD "foreign" TEXT;
ALTER TABLE fills ADD workedOut TEXT;

CREATE INDEX fillsInOrder ON fills (vehicleId, date, odometer, search);
CREATE INDEX fullTanks ON fills (vehicleId, fuel, date, odometer) WHERE fullTank AND odometer IS NOT NULL;
CREATE INDEX fillsWithGaps ON fills (vehicleId, fuel) WHERE missedBefore OR excludedDistance;

CREATE VIEW odometerLog AS
  SELECT id, 'fill' AS kind, vehicleId, date, odometer, marked FROM fills WHERE odometer IS NOT NULL
  UNION ALL SELECT id, 'job', vehicleId, date, odometer, marked FROM jobs WHERE odometer IS NOT NULL
  UNION ALL SELECT id, 'report', vehicleId, date, odometer, marked FROM reports
  UNION ALL SELECT id, 'reading', vehicleId, date, odometer, marked FROM readings;

CREATE TRIGGER tankChanged AFTER UPDATE ON fills BEGIN ${countTank('old', '-')} ${countTank('new', '+')} END;

CREATE TABLE fuelMonths (
  vehicleId TEXT NOT NULL, month TEXT NOT NULL, fuel TEXT NOT NULL, quantity INTEGER NOT NULL,
  pricedQuantity INTEGER NOT NULL, cost INTEGER NOT NULL,
  PRIMARY KEY (vehicleId, month, fuel)
) WITHOUT ROWID;
INSERT INTO fuelMonths
  SELECT vehicleId, substr(date, 1, 7), fuel, sum(quantity), sum(iif(total IS NULL, 0, quantity)), coalesce(sum(total), 0)
  FROM fills GROUP BY 1, 2, 3;

CREATE TRIGGER fuelAdded AFTER INSERT ON fills BEGIN ${countFuel('new', '+')} END;
CREATE TRIGGER fuelRemoved AFTER DELETE ON fills BEGIN ${countFuel('old', '-')} END;
CREATE TRIGGER fuelChanged AFTER UPDATE OF vehicleId, date, fuel, quantity, total ON fills BEGIN
  ${countFuel('old', '-')} ${countFuel('new', '+')}
END;
CREATE TRIGGER fuelMonthEmptied AFTER UPDATE ON fuelMonths WHEN new.quantity = 0 BEGIN
  DELETE FROM fuelMonths WHERE (vehicleId, month, fuel) = (new.vehicleId, new.month, new.fuel);
END;
`;

function countFuel(row: 'old' | 'new', sign: '+' | '-') {
  return `INSERT INTO fuelMonths
    VALUES (${row}.vehicleId, substr(${row}.date, 1, 7), ${row}.fuel, ${sign}${row}.quantity,
      ${sign}iif(${row}.total IS NULL, 0, ${row}.quantity), ${sign}coalesce(${row}.total, 0))
    ON CONFLICT DO UPDATE SET quantity = quantity + excluded.quantity,
      pricedQuantity = pricedQuantity + excluded.pricedQuantity, cost = cost + excluded.cost;`;
}
