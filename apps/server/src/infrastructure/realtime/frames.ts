import type { SocketEvent } from '@wardroom/contracts/common';

/** A frame is a string with one character per byte, which costs less to join than a Buffer. */
export const FRAME_ENCODING = 'latin1';

// The header's fields are those of RFC 6455, section 5.2.
const FINAL_TEXT_FRAME = 0x81;
const LENGTH_IN_16_BITS = 126;
const LENGTH_IN_64_BITS = 127;

function encodeHeader(payloadLength: number): number[] {
  if (payloadLength < LENGTH_IN_16_BITS) return [FINAL_TEXT_FRAME, payloadLength];
  if (payloadLength < 2 ** 16)
    return [FINAL_TEXT_FRAME, LENGTH_IN_16_BITS, payloadLength >> 8, payloadLength & 0xff];
  const lengthBytes = Buffer.alloc(8);
  lengthBytes.writeBigUInt64BE(BigInt(payloadLength));
  return [FINAL_TEXT_FRAME, LENGTH_IN_64_BITS, ...lengthBytes];
}

/** One frame for all recipients: `ws.send` frames each copy, which slows group delivery past its bound. */
export function encodeFrame(event: SocketEvent): string {
  const json = JSON.stringify(event);
  const isAscii = Buffer.byteLength(json) === json.length;
  const payload = isAscii ? json : Buffer.from(json).toString(FRAME_ENCODING);
  return String.fromCharCode(...encodeHeader(payload.length)) + payload;
}
