const SELF = "'self'";
const NONE = "'none'";

/** All that the web app may load or run. No other origin is in it. */
export const CONTENT_POLICY = {
  'default-src': [NONE],
  'base-uri': [NONE],
  'form-action': [NONE],
  'frame-ancestors': [NONE],
  // CanvasKit, which draws the charts, is WebAssembly loaded from a blob.
  'connect-src': [SELF, 'blob:'],
  'script-src': [SELF, "'wasm-unsafe-eval'"],
  // React Native's web libraries add style elements as they run.
  'style-src': [SELF, "'unsafe-inline'"],
  // A workout's picture is drawn on the device.
  'img-src': [SELF, 'data:'],
  'font-src': [SELF],
  'manifest-src': [SELF],
  'media-src': [SELF],
  'worker-src': [SELF]
};
