import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';

import { AppRoot } from '@/app-root';

import { loadFonts } from './fonts';
import { previewServices } from './services/preview-services';

function Preview(): ReactNode {
  return <AppRoot services={previewServices} />;
}

loadFonts();
registerRootComponent(Preview);
