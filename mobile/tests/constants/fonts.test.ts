import { readFileSync } from 'node:fs';
import path from 'node:path';

import { Platform } from 'react-native';

import { FONT_FAMILIES } from '@/constants/fonts';

import { FONT_FILES } from '../../app.config';

/** The name table holds "version;vendor;PostScript name" in big-endian UTF-16. */
function hasPostScriptName(file, name) {
  const encodedName = Buffer.from(`;${name}`, 'utf16le').swap16();
  return readFileSync(path.join(__dirname, '../../../node_modules', file)).includes(encodedName);
}

const providesFamily = Platform.select({
  ios: hasPostScriptName,
  android: (file, family) => path.basename(file, '.ttf') === family,
});

it.each(Object.values(FONT_FAMILIES))('embeds one font that is found as %s', (family) => {
  expect(FONT_FILES.filter((file) => providesFamily(file, family))).toHaveLength(1);
});
