import type { Capture, NewCapture, Receipt } from '@shelf-audit/core';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { Refusal } from '../ports';

export const checksumOf = (content: string): string => bytesToHex(sha256(utf8ToBytes(content)));

/** Keeps the rules of the real server that the outbox relies on. */
export class FakeServer {
  readonly captures = new Map<string, { userId: string; capture: NewCapture; content?: string }>();
  /** Capture ids in the order in which their files first arrived. */
  readonly arrivals: string[] = [];
  readonly submitted = new Set<string>();
  /** For each completed visit, the captures that it had at that moment. */
  readonly completed = new Map<string, string[]>();

  announce(userId: string, capture: NewCapture): Capture {
    if (capture.retakeOf && !this.captures.has(capture.retakeOf))
      throw new Refusal('No such audit to replace.');
    if (!this.captures.has(capture.id)) this.captures.set(capture.id, { userId, capture });
    const stored = this.captures.get(capture.id)!.content !== undefined;
    return { ...capture, remoteUrl: stored ? '/file' : null, auditId: capture.id };
  }

  upload(id: string, content: string): Receipt {
    const record = this.captures.get(id);
    if (!record) throw new Refusal('No such capture.');
    if (checksumOf(content) !== record.capture.sha256) throw new Error('The checksum differs.');
    if (record.content === undefined) this.arrivals.push(id);
    record.content = content;
    return {
      id,
      sha256: checksumOf(content),
      bytes: content.length,
      remoteUrl: '/file',
      auditId: id,
    };
  }

  submit(auditId: string): void {
    if (this.captures.get(auditId)?.content === undefined) throw new Refusal('No such audit.');
    this.submitted.add(auditId);
  }

  complete(visitId: string): void {
    const own = this.arrivals.filter((id) => this.captures.get(id)?.capture.visitId === visitId);
    if (own.length === 0) throw new Refusal('A required task is not done.');
    if (!this.completed.has(visitId)) this.completed.set(visitId, own);
  }
}
