/** What a QR code holds: two random ids and no personal data. */
export interface ScanCode {
  kind: 'pass' | 'badge';
  /** Lets an offline device recognize another organization's code. */
  orgId: string;
  /** The visit's passToken on a pass, and the visit's id on a badge. */
  token: string;
}

const UUID_PATTERN = '[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}';
const SCAN_CODE_PATTERN = new RegExp(`^gatebook:([a-z]+):(${UUID_PATTERN}):(${UUID_PATTERN})$`);

/** Uppercase, which a QR code stores in fewer, larger modules. */
export function formatScanCode({ kind, orgId, token }: ScanCode): string {
  return `gatebook:${kind}:${orgId}:${token}`.toUpperCase();
}

/** Returns null when `text` is not a Gatebook code. */
export function parseScanCode(text: string): ScanCode | null {
  const [, kind, orgId, token] = SCAN_CODE_PATTERN.exec(text.toLowerCase()) ?? [];
  return (kind === 'pass' || kind === 'badge') && orgId && token ? { kind, orgId, token } : null;
}
