/** Captured files: first staged under a temporary URI, then kept under a name until they sync. */
export interface KeptFiles {
  inspect(uri: string): Promise<{ sha256: string; bytes: number }>;
  keep(uri: string, name: string): Promise<void>;
  has(name: string): Promise<boolean>;
  remove(name: string): Promise<void>;
  /** A URI to show or send the kept file by, good until it is closed. */
  open(name: string): Promise<{ uri: string; close(): void }>;
  /** Writes a temporary file and returns its URI. */
  stage(content: string | Uint8Array<ArrayBuffer>): string;
  /** Frees a temporary file that will not be kept. */
  unstage(uri: string): void;
}
