// Checks the production bundles in dist/ for size and for modules from dev/.
import path from 'node:path';
import {
  findViolations,
  MAX_ASSET_BYTES,
  MAX_BYTECODE_BYTES,
  readBundleReport,
} from './bundleReport';

const EXPORT_DIRECTORY = path.join(__dirname, '../dist');

function formatSize(bytes: number, maxBytes: number): string {
  return `${bytes.toLocaleString('en-US')} of ${maxBytes.toLocaleString('en-US')} bytes`;
}

for (const platform of ['ios', 'android'] as const) {
  const report = readBundleReport(EXPORT_DIRECTORY, platform);
  console.log(`${platform} bytecode: ${formatSize(report.bytecodeBytes, MAX_BYTECODE_BYTES)}`);
  console.log(`${platform} assets: ${formatSize(report.assetBytes, MAX_ASSET_BYTES)}`);
  for (const violation of findViolations(report)) {
    console.error(`${platform} error: ${violation}`);
    process.exitCode = 1;
  }
}
