import type { PushService } from './modules/push/pushService.ts';

export interface Email {
  to: string;
  subject: string;
  text: string;
  html: string;
  attachments?: { filename: string; content: Buffer | string; contentType: string; cid?: string }[];
}

export interface Mailer {
  send(email: Email): Promise<void>;
}

export interface PhotoStore {
  put(key: string, bytes: Buffer): Promise<void>;
  /** Resolves to null when `key` does not exist. */
  get(key: string): Promise<Buffer | null>;
  /** Succeeds when `key` does not exist. */
  delete(key: string): Promise<void>;
}

/** Everything outside the process except PostgreSQL. Entry points and tests supply it. */
export interface Services {
  mailer: Mailer;
  photoStore: PhotoStore;
  /** Null without a push gateway; hosts are then reached by email only. */
  pushService: PushService | null;
  getCurrentTime(): Date;
}
