export interface MailDraft {
  recipient: string;
  subject: string;
  body: string;
}

/** Resolves with false if the device has no mail app. A browser cannot tell, and reports true. */
export type ComposeMail = (draft: MailDraft) => Promise<boolean>;

/** Resolves with false if the device has no share sheet. Cancelling the sheet is not a failure. */
export type ShareText = (text: string) => Promise<boolean>;
