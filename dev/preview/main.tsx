import { browserLocalPersistence } from 'firebase/auth';
import { AppRegistry } from 'react-native';
import { name as appName } from '../../app.json';
import { registerApp } from '../../src/app/registerApp';
import { createDevAdapters } from '../createDevAdapters';
import { createBrowserAdapters } from './adapters/browserAdapters';
import { simulateFontScale } from './simulateFontScale';

const fontScale = Number(localStorage.getItem('fontScale') ?? 1);
if (fontScale !== 1) {
  simulateFontScale(fontScale);
}

registerApp(createDevAdapters(createBrowserAdapters(), browserLocalPersistence));

AppRegistry.runApplication(appName, { rootTag: document.getElementById('root') });
