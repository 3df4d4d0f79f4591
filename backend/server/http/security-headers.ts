import { secureHeaders } from 'hono/secure-headers';

const SELF = "'self'";
const NONE = "'none'";
const LOCAL_SOURCES = [SELF, 'blob:', 'data:'];

export const securityHeaders = secureHeaders({
  contentSecurityPolicy: {
    defaultSrc: [NONE],
    // SQLite and the text recognition are WebAssembly. This does not allow JavaScript's `eval`.
    scriptSrc: [SELF, "'wasm-unsafe-eval'"],
    workerSrc: [SELF],
    // react-native-web and the chart capture create style elements at run time.
    styleSrc: [SELF, "'unsafe-inline'"],
    connectSrc: LOCAL_SOURCES,
    imgSrc: LOCAL_SOURCES,
    fontSrc: [SELF],
    manifestSrc: [SELF],
    baseUri: [NONE],
    formAction: [NONE],
    frameAncestors: [NONE],
  },
  permissionsPolicy: { camera: ['self'], microphone: [], geolocation: [] },
  strictTransportSecurity: 'max-age=31536000',
  xFrameOptions: 'DENY',
});
