/** Joins `everyRecord`, whose records it may refer to. */
export const rentalRecords = () => ({});
