const initializeCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');
const { TestEnvironment } = require('jest-environment-node');

/** Jest loads this module outside the sandbox, so a worker compiles CanvasKit once for all its test files. */
const canvasKitPromise = initializeCanvasKit();

module.exports = class CanvasKitEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.CanvasKit = await canvasKitPromise;
    // unpdf loads pdf.js with a native `import()`, which the sandbox forbids.
    this.global.unpdf = require('unpdf');
  }
};
