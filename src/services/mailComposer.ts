export interface MailDraft {
  recipient: string;
  subject: string;
  body: string;
}

export interface MailComposer {
  /** Set at build time. Null in a development build without one. */
  supportAddress: string | null;
  /** Returns false when the phone has no mail account. Delivery is never known. */
  openComposer(draft: MailDraft): Promise<boolean>;
}
