// Usage: tsx artwork/render.ts [icons | thumbnails | <lesson id>]...
// Renders every target when none is named. Requires ffmpeg and ImageMagick on PATH.
import { targets } from './targets';

async function renderTargets(requestedNames: string[]): Promise<void> {
  const allNames = Object.keys(targets);
  for (const name of requestedNames.length > 0 ? requestedNames : allNames) {
    const renderTarget = targets[name];
    if (!renderTarget) {
      throw new Error(`name must be one of ${allNames.join(', ')}, received ${name}`);
    }
    await renderTarget();
    console.log(`Rendered ${name}`);
  }
}

renderTargets(process.argv.slice(2)).catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
