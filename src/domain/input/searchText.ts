/** Lower case and without accents, so that "citroen" finds "Citroën". */
export const searchText = (...parts: string[]) =>
  parts
    .join(' ')
    .trim()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/ß/g, 'ss');
