/** A phone takes the app's name and language from the app config. */
export const localizeDocument: (language: string, title: string) => void = () => undefined;
