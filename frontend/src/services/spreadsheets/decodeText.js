import { Buffer } from 'buffer';
import iconv from 'iconv-lite';
import jschardet from 'jschardet';

// An unrestricted detector misreads short files.
const ENCODINGS = ['UTF-8', 'UTF-16LE', 'UTF-16BE', 'windows-1252'];
const SAMPLE_BYTE_COUNT = 16 * 1024;
const MAX_ASCII_BYTE = 0x7f;

/** Decodes a text file. Expo's TextDecoder cannot do it, because it supports only UTF-8. */
export function decodeText(bytes) {
  const buffer = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  // ASCII says nothing about the encoding, so the sample starts where ASCII ends.
  const sampleStart = Math.max(
    bytes.findIndex((byte) => byte > MAX_ASCII_BYTE),
    0,
  );
  const sample = buffer.toString('latin1', sampleStart, sampleStart + SAMPLE_BYTE_COUNT);
  const { encoding } = jschardet.detect(sample, { detectEncodings: ENCODINGS, minimumThreshold: 0 });
  return iconv.decode(buffer, encoding ?? 'UTF-8');
}
