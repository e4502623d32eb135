const loadCanvasKit = require("canvaskit-wasm/bin/full/canvaskit");
const NativeEnvironment = require("jest-expo/src/preset/nativeEnvironment");

let canvasKitPromise;

/** Expo's native test environment plus the CanvasKit global that Skia's mock needs. */
module.exports = class SkiaNativeEnvironment extends NativeEnvironment {
  async setup() {
    await super.setup();
    canvasKitPromise ??= loadCanvasKit({});
    this.global.CanvasKit = await canvasKitPromise;
  }
};
