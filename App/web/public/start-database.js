// Runs before the app's script, so that SQLite loads beside it. `db/workerLink.ts` takes the worker over.
/* global window, document, Worker */
window.earlyWorker = new Worker(document.currentScript.dataset.worker, {
  type: 'module',
});
window.earlyWorker.onerror = () => delete window.earlyWorker;
