/** Makes the type checker require the same keys in both languages. */
export function defineMessages<Messages>(messages: { en: Messages; de: NoInfer<Messages> }): {
  en: Messages;
  de: Messages;
} {
  return messages;
}
