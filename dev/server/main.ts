import { startPreviewServer } from './startPreviewServer';

/** Fixed, because the browser stores the preview's data by origin. */
const DEFAULT_PORT = 8080;

async function runPreview(): Promise<void> {
  console.log('Building the preview. The first build takes about a minute.');
  const url = await startPreviewServer({
    port: Number(process.env.PORT ?? DEFAULT_PORT),
    bundlerUrl: process.env.RACKSIDE_BUNDLER_URL,
    buildsOnce: process.argv.includes('--build-once'),
  });
  console.log(`Rackside is ready at ${url}`);
}

runPreview().catch((error: NodeJS.ErrnoException) => {
  console.error(
    error.code === 'EADDRINUSE' ? `${error.message}. Set PORT to use another port.` : error,
  );
  process.exit(1);
});
