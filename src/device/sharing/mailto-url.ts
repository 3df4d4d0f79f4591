import type { MailDraft } from './sharing-types';

/** RFC 6068 requires `%20` for a space, so `URLSearchParams` does not apply, and CRLF line breaks. */
export function createMailtoUrl({ recipient, subject, body }: MailDraft): string {
  const encodedBody = encodeURIComponent(body.replaceAll('\n', '\r\n'));
  return `mailto:${recipient}?subject=${encodeURIComponent(subject)}&body=${encodedBody}`;
}
