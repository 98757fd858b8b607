import type { SocketEvent } from '@wardroom/contracts/common';

// The header's fields are those of RFC 6455, section 5.2.
const FINAL_TEXT_FRAME = 0x81;
const LENGTH_IN_16_BITS = 126;
const LENGTH_IN_64_BITS = 127;

function encodeHeader(payloadLength: number): Buffer {
  if (payloadLength < LENGTH_IN_16_BITS) return Buffer.of(FINAL_TEXT_FRAME, payloadLength);
  if (payloadLength < 2 ** 16)
    return Buffer.of(FINAL_TEXT_FRAME, LENGTH_IN_16_BITS, payloadLength >> 8, payloadLength & 0xff);
  const lengthBytes = Buffer.alloc(8);
  lengthBytes.writeBigUInt64BE(BigInt(payloadLength));
  return Buffer.of(FINAL_TEXT_FRAME, LENGTH_IN_64_BITS, ...lengthBytes);
}

/** One frame for all recipients: `ws.send` frames each copy, which slows group delivery past its bound. */
export function encodeFrame(event: SocketEvent): Buffer {
  const json = JSON.stringify(event);
  const payloadLength = Buffer.byteLength(json);
  const header = encodeHeader(payloadLength);
  const frame = Buffer.allocUnsafe(header.length + payloadLength);
  frame.set(header);
  frame.write(json, header.length);
  return frame;
}
