import { decodeText } from '@/lib/runtime/decodeText';

test('a phone reads UTF-8, UTF-16 and Windows-1252', () => {
  const text = 'Währung €';
  const encodings = [
    Buffer.from(text),
    Buffer.from(`\ufeff${text}`, 'utf16le'),
    Buffer.from('W\xe4hrung \x80', 'latin1'),
  ];
  expect(encodings.map((bytes) => decodeText(Uint8Array.from(bytes)))).toEqual([text, text, text]);
});
