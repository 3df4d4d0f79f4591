/** Shows a web page of the payment provider. */
export interface StorePageOpener {
  /** Where the page must send the user afterwards. */
  returnTo: 'phoneApp' | 'browserApp';
  /** On a phone, resolves once the page has closed. A browser leaves the app and loads it again. */
  openPage: (url: string) => Promise<void>;
}
