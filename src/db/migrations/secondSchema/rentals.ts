export const rentalChanges = ``;
