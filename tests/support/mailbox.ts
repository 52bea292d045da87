import { once } from 'node:events';
import { createServer } from 'node:net';
import { createInterface } from 'node:readline';

/** An SMTP server on loopback that keeps the lines that it gets, and refuses `bounces@`. */
export async function openMailbox() {
  const lines = [];
  const smtp = createServer((socket) => {
    let inBody = false;
    socket.write('220 ready\r\n');
    createInterface({ input: socket }).on('line', (line) => {
      lines.push(line);
      if (line.includes('bounces@')) return socket.write(`550 ${line}\r\n`);
      if (line === 'DATA') socket.write('354 go on\r\n');
      else if (!inBody || line === '.') socket.write('250 ok\r\n');
      inBody = line === 'DATA' || (inBody && line !== '.');
    });
  }).listen(0, '127.0.0.1');
  await once(smtp, 'listening');

  return {
    lines,
    settings: { SMTP_URL: `smtp://127.0.0.1:${smtp.address().port}`, MAIL_FROM: 'log@example.com' },
    lastCode: () => lines.findLast((line) => /^\d{8}$/.test(line)),
    close: () => void smtp.close(),
  };
}
