/** Formats 32 hexadecimal digits in the 8-4-4-4-12 layout. */
export function formatServiceUuid(hex: string): string {
  return hex.replace(/^(.{8})(.{4})(.{4})(.{4})(.{12})$/, '$1-$2-$3-$4-$5');
}
