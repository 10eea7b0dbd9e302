const SAMPLE_RATE = 8000;
const HEADER_SIZE = 44;

/** Returns a quiet tone as an 8-bit mono WAV file. */
export function createToneWav(durationSec: number): Uint8Array {
  const sampleCount = Math.round(durationSec * SAMPLE_RATE);
  const bytes = Uint8Array.from(
    { length: HEADER_SIZE + sampleCount },
    (_, index) => 128 + 6 * Math.sin(index / 5),
  );
  const header = new DataView(bytes.buffer);
  const encoder = new TextEncoder();
  bytes.set(encoder.encode('RIFF'), 0);
  header.setUint32(4, bytes.length - 8, true);
  bytes.set(encoder.encode('WAVEfmt '), 8);
  header.setUint32(16, 16, true); // Format chunk size.
  header.setUint16(20, 1, true); // PCM.
  header.setUint16(22, 1, true); // Channel count.
  header.setUint32(24, SAMPLE_RATE, true);
  header.setUint32(28, SAMPLE_RATE, true); // Bytes per second.
  header.setUint16(32, 1, true); // Bytes per frame.
  header.setUint16(34, 8, true); // Bits per sample.
  bytes.set(encoder.encode('data'), 36);
  header.setUint32(40, sampleCount, true);
  return bytes;
}
