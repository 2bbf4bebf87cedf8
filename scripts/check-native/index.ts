// Usage: npm run check:native -- [swift] [names] [prebuild] [bundles]
import { checkBundles } from '@/scripts/check-native/checkBundles';
import { checkPrebuild } from '@/scripts/check-native/checkPrebuild';
import { checkSharedNames } from '@/scripts/check-native/checkSharedNames';
import { checkSwiftSyntax } from '@/scripts/check-native/checkSwiftSyntax';

const PARTS: Record<string, () => void> = {
  swift: checkSwiftSyntax,
  names: checkSharedNames,
  prebuild: checkPrebuild,
  bundles: checkBundles,
};

const knownNames = Object.keys(PARTS);
const partNames = process.argv.length > 2 ? process.argv.slice(2) : knownNames;
const unknownName = partNames.find((name) => !knownNames.includes(name));

if (unknownName === undefined) {
  for (const name of partNames) PARTS[name]();
} else {
  console.error(`Expected a part among ${knownNames.join(', ')}, received ${unknownName}`);
  process.exitCode = 2;
}
