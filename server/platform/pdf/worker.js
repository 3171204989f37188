import { Piscina } from 'piscina';

let pool;

/** `renderPdf` on another thread, so that a long document holds up no request. */
export async function renderPdfInWorker(description) {
  pool ??= new Piscina({
    filename: new URL('./render.js', import.meta.url).href,
    name: 'renderPdf',
    minThreads: 0,
    maxThreads: 2,
    idleTimeout: 30_000,
    // V8 lets garbage pile up in proportion to these.
    resourceLimits: { maxYoungGenerationSizeMb: 12, maxOldGenerationSizeMb: 1536 },
  });
  const bytes = await pool.run(description);
  return Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}
