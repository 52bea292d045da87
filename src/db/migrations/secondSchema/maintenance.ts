export const maintenanceChanges = `
ALTER TABLE jobs ADD "foreign" TEXT;
`;
