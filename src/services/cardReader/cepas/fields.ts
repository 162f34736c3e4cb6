/** Reads a big-endian, two's complement, 24-bit integer. */
export function readInt24(view: DataView, offset: number): number {
  return (view.getInt8(offset) << 16) | view.getUint16(offset + 1);
}

export function createDataView(bytes: number[]): DataView {
  return new DataView(Uint8Array.from(bytes).buffer);
}
