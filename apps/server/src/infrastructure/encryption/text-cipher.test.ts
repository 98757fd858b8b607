import { randomBytes } from 'node:crypto';
import { expect, it } from 'vitest';
import { createKeyring } from './keyring';
import { decryptText, encryptText } from './text-cipher';

const firstKey = { id: 1, secret: randomBytes(32) };
const keyring = createKeyring([firstKey]);

it('decrypts a value that a previous key encrypted', () => {
  const encryptedText = encryptText(keyring, 'Café 東京', 'record-1');
  const rotatedKeyring = createKeyring([{ id: 2, secret: randomBytes(32) }, firstKey]);

  expect(decryptText(rotatedKeyring, encryptedText, 'record-1')).toBe('Café 東京');
});

it('rejects a value that was copied to another record', () => {
  const encryptedText = encryptText(keyring, 'hello', 'record-1');

  expect(() => decryptText(keyring, encryptedText, 'record-2')).toThrow('unable to authenticate');
});

it('rejects a modified ciphertext', () => {
  const encryptedText = encryptText(keyring, 'hello', 'record-1');
  encryptedText[14] ^= 1;

  expect(() => decryptText(keyring, encryptedText, 'record-1')).toThrow('unable to authenticate');
});

it('encrypts the same value differently each time', () => {
  const encryptedTexts = Array.from({ length: 1000 }, () =>
    encryptText(keyring, 'hello', 'record-1').toString('hex'),
  );

  expect(new Set(encryptedTexts).size).toBe(1000);
});
