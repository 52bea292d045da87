const ASCII = /^[\n -~]*$/;

/** Lower case and without accents, so that "citroen" finds "Citroën". */
export function searchText(...parts: string[]) {
  const text = parts.join(' ').trim();
  if (ASCII.test(text)) return text.toLowerCase();
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/ß/g, 'ss');
}

const unspaced = (text: string) => text.replace(/[^\p{L}\p{N}]/gu, '');

/** Also finds a plate however it is spaced. */
export function matchesSearch(query: string, ...parts: string[]) {
  const [wanted, text] = [searchText(query), searchText(...parts)];
  return text.includes(wanted) || (!!unspaced(wanted) && unspaced(text).includes(unspaced(wanted)));
}
