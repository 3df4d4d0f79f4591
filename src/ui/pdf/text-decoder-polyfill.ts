import { TextDecoder } from '@exodus/bytes/encoding-browser.js';

// fontkit constructs an ASCII decoder when it is imported, but Expo's TextDecoder supports only
// UTF-8. In a browser, this package re-exports the native class.
Object.assign(globalThis, { TextDecoder });
