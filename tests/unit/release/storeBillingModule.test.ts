import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';
import { Platform } from 'react-native';
import { createScriptedStore } from '../../support/scriptedStoreModule';
import { runJsonCommand } from './runJsonCommand';

registerDynamicLanguage({ kotlin, swift });

const IOS = {
  language: 'swift',
  extension: '.swift',
  directory: 'ios',
  autolinkingPlatform: 'apple',
  expectedLinking: {
    pods: [{ podName: 'StoreBilling' }],
    modules: [{ class: 'StoreBillingModule' }],
  },
};
const ANDROID = {
  language: 'kotlin',
  extension: '.kt',
  directory: 'android/src/main/java/app/uncrick/storebilling',
  autolinkingPlatform: 'android',
  expectedLinking: {
    projects: [{ modules: [{ classifier: 'app.uncrick.storebilling.StoreBillingModule' }] }],
  },
};

const { language, extension, directory, autolinkingPlatform, expectedLinking } =
  Platform.OS === 'ios' ? IOS : ANDROID;
const sourceDirectory = path.join(__dirname, '../../../modules/store-billing', directory);
const fileNames = readdirSync(sourceDirectory).filter((fileName) => fileName.endsWith(extension));
const moduleSource = readSource(`StoreBillingModule${extension}`);

function readSource(fileName: string): string {
  return readFileSync(path.join(sourceDirectory, fileName), 'utf8');
}

/** The parser marks unexpected text as an ERROR node and a missing token as an empty leaf. */
function findSyntaxErrors(node: SgNode): string[] {
  if (node.kind() === 'ERROR' || (node.isLeaf() && node.text() === '')) {
    return [`line ${node.range().start.line + 1}: ${node.kind()} ${node.text()}`];
  }
  return node.children().flatMap(findSyntaxErrors);
}

it.each(fileNames)('%s has no syntax error', (fileName) => {
  expect(findSyntaxErrors(parse(language, readSource(fileName)).root())).toEqual([]);
});

it('detects a missing closing brace', () => {
  const truncatedSource = moduleSource.slice(0, moduleSource.lastIndexOf('}'));

  expect(findSyntaxErrors(parse(language, truncatedSource).root())).not.toEqual([]);
});

it('defines the functions of the TypeScript contract', () => {
  const definedNames = [...moduleSource.matchAll(/AsyncFunction(?:<\w+>)?\("(\w+)"\)/g)].map(
    (match) => match[1],
  );
  // Every Expo module inherits addListener.
  const expectedNames = Object.keys(createScriptedStore().nativeModule).filter(
    (name) => name !== 'addListener',
  );

  expect(definedNames.sort()).toEqual(expectedNames.sort());
});

it.each(['Name("StoreBilling")', 'Events("onPurchasesUpdated")'])('declares %s', (declaration) => {
  expect(moduleSource).toContain(declaration);
});

it('is autolinked', () => {
  const { modules } = runJsonCommand<{ modules: { packageName: string }[] }>(
    `expo-modules-autolinking resolve --platform ${autolinkingPlatform}`,
  );

  expect(modules.find(({ packageName }) => packageName === 'store-billing')).toMatchObject(
    expectedLinking,
  );
});
