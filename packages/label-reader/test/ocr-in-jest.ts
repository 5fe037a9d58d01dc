// Import this in a test that runs the OCR engine in Jest's own process. Jest's sandbox has its own
// Float32Array, and onnxruntime checks the arrays that its native code returns with instanceof.
import { runInThisContext } from 'node:vm';

globalThis.Float32Array = runInThisContext('Float32Array');
