import './preview.css';
import { browserSessionPersistence } from 'firebase/auth';
import { createRoot } from 'react-dom/client';
import { App } from '../../src/App';
import { createEmulatorBackend } from '../createEmulatorBackend';
import { createNavigationState, type InitialRoute } from '../createNavigationState';
import { browserAdapters } from './browserAdapters';
import { emulateScrollLock } from './emulateScrollLock';

emulateScrollLock();

// `?route={"name":"BoatDetail","params":{"boatId":"…"}}` opens a screen directly.
const routeJson = new URLSearchParams(location.search).get('route');
const initialNavigationState = routeJson
  ? createNavigationState(JSON.parse(routeJson) as InitialRoute)
  : undefined;

const rootElement = document.getElementById('root');
if (!rootElement) throw new Error('index.html has no element with id "root"');
createRoot(rootElement).render(
  <App
    backend={createEmulatorBackend(browserSessionPersistence)}
    adapters={browserAdapters}
    initialNavigationState={initialNavigationState}
  />,
);
