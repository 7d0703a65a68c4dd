// The browser preview. docs/development.md describes its URL parameters.
import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/app/App';
import type { Database } from '@/shared/types/dependencies';

import { createPreviewAdapters } from './preview/adapters';
import { applyBrowserShims } from './preview/browser-shims';
import { openPreviewDatabase } from './preview/database';
import { applyFontScale } from './preview/font-scale';

const parameters = new URLSearchParams(window.location.search);
const adapters = createPreviewAdapters(parameters);
const openDatabase = (): Promise<Database> => openPreviewDatabase(adapters, parameters);

applyBrowserShims();
if (parameters.has('fontScale')) applyFontScale(Number(parameters.get('fontScale')));
registerRootComponent(() => createElement(App, { adapters, openDatabase }));
