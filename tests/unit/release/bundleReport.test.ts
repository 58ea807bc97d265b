import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { findViolations, readBundleReport } from '../../../scripts/bundleReport';

let exportDirectory: string;

beforeEach(() => {
  exportDirectory = mkdtempSync(path.join(tmpdir(), 'uncrick-export-'));
});

afterEach(() => {
  rmSync(exportDirectory, { recursive: true });
});

/** Writes an iOS export in Expo's layout and returns its violations. */
function checkExport({
  bundle = 'index.hbc',
  bytecodeBytes = 100,
  assetSizes = [100],
  sources = ['/index.ts'],
}): string[] {
  const writeFile = (file: string, content: string | Buffer) =>
    writeFileSync(path.join(exportDirectory, file), content);

  const assets = assetSizes.map((size, index) => {
    writeFile(`asset-${index}`, Buffer.alloc(size));
    return { path: `asset-${index}` };
  });
  writeFile(bundle, Buffer.alloc(bytecodeBytes));
  writeFile(`${bundle}.map`, JSON.stringify({ sources }));
  writeFile('metadata.json', JSON.stringify({ fileMetadata: { ios: { bundle, assets } } }));
  return findViolations(readBundleReport(exportDirectory, 'ios'));
}

it.each(['/dev/fakeBilling.ts', '/dev\\fakeBilling.ts'])('reports the module %s', (source) => {
  expect(checkExport({ sources: ['/index.ts', source] })).toEqual([
    'development module /dev/fakeBilling.ts is in the bundle',
  ]);
});

it.each(['/node_modules/library/dev/index.js', '/device/index.ts'])(
  'accepts the module %s',
  (source) => {
    expect(checkExport({ sources: ['/index.ts', source] })).toEqual([]);
  },
);

it('reports a source map whose paths do not start at the project root', () => {
  expect(checkExport({ sources: ['/project/index.ts', '/project/dev/fakeBilling.ts'] })).toEqual([
    'entry module /index.ts is not in the source map',
  ]);
});

it('accepts sizes exactly at their limits', () => {
  expect(checkExport({ bytecodeBytes: 4_600_000, assetSizes: [600_000, 400_000] })).toEqual([]);
});

it('reports bytecode one byte above its limit', () => {
  expect(checkExport({ bytecodeBytes: 4_600_001 })).toEqual([
    'bytecode of 4600001 bytes exceeds 4600000',
  ]);
});

it('reports assets whose total is one byte above its limit', () => {
  expect(checkExport({ assetSizes: [600_000, 400_001] })).toEqual([
    'assets of 1000001 bytes exceed 1000000',
  ]);
});

it('throws for an export without bytecode', () => {
  expect(() => checkExport({ bundle: 'index.js' })).toThrow('no Hermes bytecode for platform ios');
});
