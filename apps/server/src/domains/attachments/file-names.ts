import path from 'node:path';

// Path separators, characters that Windows reserves, control characters, and the bidirectional
// controls that can disguise an extension.
const UNSAFE_CHARACTER = /[/\\:*?"<>|\p{Cc}\p{Bidi_Control}]/gu;

/** Returns a name that is safe as one path segment, in an export archive or on a recipient's phone. */
export function sanitizeFileName(name: string): string {
  return name.replace(UNSAFE_CHARACTER, '_').replace(/^\.+$/, '_');
}

export function replaceExtension(name: string, extension: string): string {
  return `${path.parse(name).name}.${extension}`;
}

/** RFC 6266: an ASCII `filename` for old clients, then the exact name in `filename*`. */
export function formatContentDisposition(type: 'inline' | 'attachment', name: string): string {
  const asciiName = name.replace(/[^\w .()-]/gu, '_');
  const encodedName = encodeURIComponent(name).replace(
    /['()*]/g,
    character => `%${character.charCodeAt(0).toString(16)}`,
  );
  return `${type}; filename="${asciiName}"; filename*=UTF-8''${encodedName}`;
}
