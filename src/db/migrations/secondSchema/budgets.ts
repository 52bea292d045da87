export const budgetChanges = `
CREATE TABLE budget (id TEXT PRIMARY KEY, amount INTEGER NOT NULL);
CREATE TABLE vehicleBudgets (id TEXT PRIMARY KEY, vehicleId TEXT NOT NULL, amount INTEGER NOT NULL);
`;
