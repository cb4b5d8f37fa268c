import { crc32, deflateSync } from 'node:zlib';

const PNG_SIGNATURE = Buffer.from([0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a]);
const BIT_DEPTH = 8;
const COLOR_TYPE_RGB = 2;

function encodeUint32(value: number): Buffer {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
}

function encodeChunk(type: string, data: Buffer): Buffer {
  const body = Buffer.concat([Buffer.from(type), data]);
  return Buffer.concat([encodeUint32(data.length), body, encodeUint32(crc32(body))]);
}

/** Encodes RGBA `pixels` without the alpha channel, which resvg always writes and the App Store rejects. */
export function encodeOpaquePng(pixels: Buffer, width: number, height: number): Buffer {
  // Each scanline starts with its filter type, which stays 0 (none).
  const scanlineLength = 1 + width * 3;
  const scanlines = Buffer.alloc(scanlineLength * height);
  for (let row = 0; row < height; row++) {
    for (let column = 0; column < width; column++) {
      const sourceOffset = (row * width + column) * 4;
      pixels.copy(scanlines, row * scanlineLength + 1 + column * 3, sourceOffset, sourceOffset + 3);
    }
  }

  const header = [
    encodeUint32(width),
    encodeUint32(height),
    Buffer.from([BIT_DEPTH, COLOR_TYPE_RGB, 0, 0, 0]),
  ];
  return Buffer.concat([
    PNG_SIGNATURE,
    encodeChunk('IHDR', Buffer.concat(header)),
    encodeChunk('IDAT', deflateSync(scanlines)),
    encodeChunk('IEND', Buffer.alloc(0)),
  ]);
}
