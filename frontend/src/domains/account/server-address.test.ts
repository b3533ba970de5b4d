import * as fc from 'fast-check';
import { isUnencryptedOverInternet, serverAddressSchema } from './server-address';

test.each([
  ['audit.example.com', 'https://audit.example.com'],
  [' HTTPS://Audit.Example.com/ ', 'https://audit.example.com'],
  ['https://audit.example.com/app/today?x=1', 'https://audit.example.com'],
  ['https://example.com/shelves/console', 'https://example.com/shelves'],
  ['192.168.1.20:8080', 'http://192.168.1.20:8080'],
  ['localhost:8080/app', 'http://localhost:8080'],
  ['10.example.com', 'https://10.example.com'],
])('%j is read as %s', (typed, address) => {
  expect(serverAddressSchema.parse(typed)).toBe(address);
});

test.each(['', 'two words', 'ftp://example.com', 'rep@example.com'])('%j is refused', (typed) => {
  expect(serverAddressSchema.safeParse(typed).error?.issues[0].message).toMatch(/Enter an address/);
});

test('an accepted address reads the same when it is typed again', () => {
  fc.assert(
    fc.property(fc.oneof(fc.webUrl(), fc.domain(), fc.ipV4(), fc.string()), (typed) => {
      const address = serverAddressSchema.safeParse(typed).data;
      if (address) expect(serverAddressSchema.parse(address)).toBe(address);
    }),
    { seed: 1 },
  );
});

test('plain HTTP is flagged only beyond the local network', () => {
  expect(isUnencryptedOverInternet('http://audit.example.com')).toBe(true);
  expect(isUnencryptedOverInternet('http://192.168.1.20:8080')).toBe(false);
  expect(isUnencryptedOverInternet('audit.example.com')).toBe(false);
});
