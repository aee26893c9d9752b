// Reads the output of `expo export --source-maps`: fails if a phone bundle holds a module from
// dev/, and prints each platform's size.
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist';

interface ExportMetadata {
  readonly fileMetadata: Record<string, { bundle: string; assets: { path: string }[] }>;
}

const readJson = <Value>(file: string): Value =>
  JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, file), 'utf8'));

function formatTotalSize(files: Iterable<string>): string {
  const sizes = [...files].map((file) => statSync(path.join(OUTPUT_DIRECTORY, file)).size);
  return `${(sizes.reduce((total, size) => total + size, 0) / 1e6).toFixed(2)} MB`;
}

const { fileMetadata } = readJson<ExportMetadata>('metadata.json');
for (const [platform, { bundle, assets }] of Object.entries(fileMetadata)) {
  const { sources } = readJson<{ sources: string[] }>(`${bundle}.map`);
  if (!sources.includes('/app/App.tsx')) {
    throw new Error(`The ${platform} source map does not list /app/App.tsx`);
  }
  const devSources = sources.filter((source) => source.startsWith('/dev/'));
  if (devSources.length > 0) {
    throw new Error(`The ${platform} bundle holds modules from dev/: ${devSources.join(', ')}`);
  }

  const assetSize = formatTotalSize(new Set(assets.map((asset) => asset.path)));
  console.log(`${platform}: bytecode ${formatTotalSize([bundle])}, assets ${assetSize}`);
}
