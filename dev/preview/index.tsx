import './preview.css';

import { registerRootComponent } from 'expo';

import { App } from '@/App';
import { usePreferences } from '@/session/preferences';
import { createSessionManager } from '@/session/session-manager';

import { setPreviewFontScale } from './font-scale';
import { previewServices } from './stand-ins';

declare global {
  interface Window {
    /** Set by the end-to-end tests, whose server has a different port in each run. */
    previewApiUrl?: string;
    /** Lets the screenshot run change theme and language without leaving the screen. */
    setPreviewPreferences: typeof usePreferences.setState;
    setPreviewFontScale: typeof setPreviewFontScale;
  }
}

window.setPreviewPreferences = usePreferences.setState;
window.setPreviewFontScale = setPreviewFontScale;

const sessionManager = createSessionManager(
  previewServices,
  window.previewApiUrl ?? process.env.EXPO_PUBLIC_API_URL ?? '',
);

registerRootComponent(() => <App device={previewServices} sessionManager={sessionManager} />);
