// Plain JavaScript, so that the thread starts without a TypeScript loader.
import { parentPort, workerData } from 'node:worker_threads';
import { MailDev } from 'maildev';

await new MailDev(workerData).start();
parentPort.postMessage('listening');
