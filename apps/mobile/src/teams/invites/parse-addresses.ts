import { emailSchema } from '@wardroom/contracts/common';

export interface ParsedAddress {
  /** The canonical address, or the text as typed when it is not one. */
  email: string;
  isValid: boolean;
}

/** Either `Name <address>`, whose name may hold commas, or the text up to the next separator. */
const ENTRY_PATTERN = /(?:"[^"\n]*"|[^"<>;@\n]){0,100}<([^<>\n]*)>|[^,;，；\n]+/g;

function extractAddresses(entry: string): string[] {
  const addresses = entry.split(/[\s<>()"]+/).filter(word => word.includes('@'));
  if (addresses.length === 0) return [entry.trim()].filter(Boolean);
  return addresses.map(address => address.replace(/^mailto:|\.$/gi, ''));
}

/** Parses a list as mail apps and spreadsheets copy it, and omits duplicates. */
export function parseAddresses(text: string): ParsedAddress[] {
  const addresses = [...text.matchAll(ENTRY_PATTERN)]
    .flatMap(([entry, bracketedText]) => extractAddresses(bracketedText ?? entry))
    .map(typedAddress => {
      const email = emailSchema.safeParse(typedAddress).data;
      return { email: email ?? typedAddress, isValid: email !== undefined };
    });
  return [...new Map(addresses.map(address => [address.email, address])).values()];
}
