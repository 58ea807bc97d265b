import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

export const MAX_BYTECODE_BYTES = 4_600_000;
export const MAX_ASSET_BYTES = 1_000_000;
const ENTRY_MODULE_PATH = '/index.ts';

type Platform = 'ios' | 'android';

interface ExportMetadata {
  fileMetadata: Partial<Record<Platform, { bundle: string; assets: { path: string }[] }>>;
}

interface BundleReport {
  bytecodeBytes: number;
  assetBytes: number;
  /** Paths from the project root, with a leading slash. Source maps omit JSON modules. */
  modulePaths: string[];
}

/** Measures one platform of the output that `expo export --source-maps` wrote to `exportDirectory`. */
export function readBundleReport(exportDirectory: string, platform: Platform): BundleReport {
  const readText = (file: string): string => readFileSync(path.join(exportDirectory, file), 'utf8');
  const getSize = (file: string): number => statSync(path.join(exportDirectory, file)).size;

  const metadata: ExportMetadata = JSON.parse(readText('metadata.json'));
  const files = metadata.fileMetadata[platform];
  if (!files?.bundle.endsWith('.hbc')) {
    throw new Error(`${exportDirectory} has no Hermes bytecode for platform ${platform}`);
  }
  const sourceMap: { sources: string[] } = JSON.parse(readText(`${files.bundle}.map`));

  return {
    bytecodeBytes: getSize(files.bundle),
    assetBytes: files.assets.reduce((total, asset) => total + getSize(asset.path), 0),
    modulePaths: sourceMap.sources.map((source) => source.replaceAll('\\', '/')),
  };
}

/** Returns one message per release rule that the bundle violates. */
export function findViolations({ bytecodeBytes, assetBytes, modulePaths }: BundleReport): string[] {
  const violations = modulePaths
    .filter((modulePath) => modulePath.startsWith('/dev/'))
    .map((modulePath) => `development module ${modulePath} is in the bundle`);
  // If Expo changed its path format, the dev/ filter would match nothing and pass.
  if (!modulePaths.includes(ENTRY_MODULE_PATH)) {
    violations.push(`entry module ${ENTRY_MODULE_PATH} is not in the source map`);
  }
  if (bytecodeBytes > MAX_BYTECODE_BYTES) {
    violations.push(`bytecode of ${bytecodeBytes} bytes exceeds ${MAX_BYTECODE_BYTES}`);
  }
  if (assetBytes > MAX_ASSET_BYTES) {
    violations.push(`assets of ${assetBytes} bytes exceed ${MAX_ASSET_BYTES}`);
  }
  return violations;
}
