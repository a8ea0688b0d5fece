import { createRoot } from 'react-dom/client';
import App from '../App';
import { createAppStore } from '../src/store/createAppStore';
import { beginSession } from '../src/sync/session';
import './preview/preview.css';
import { reloadOnRebuild } from './preview/reloadOnRebuild';
import Workbench from './preview/Workbench';
import device from './standIns';
import apiAdapter from './standIns/apiAdapter';
import {
  addSimulatedNotifications,
  receivePushEvents,
} from './standIns/simulatedPushEvents';
import { updateSimulation } from './standIns/simulation';

// A wider window shows the workbench, whose phone frame loads this page at phone width.
const MAX_PHONE_WIDTH = 760;

const createApp = () => {
  const store = createAppStore({
    device,
    apiBaseUrl: process.env.API_URL,
    apiAdapter: addSimulatedNotifications(apiAdapter),
  });
  receivePushEvents(store);

  // Browser tests call these.
  window.updateSimulation = updateSimulation;
  window.beginSession = session => store.dispatch(beginSession(session));

  return <App device={device} store={store} />;
};

createRoot(document.getElementById('root')).render(
  window.innerWidth > MAX_PHONE_WIDTH ? <Workbench /> : createApp(),
);

if (process.env.IS_WATCHING && window.top === window) {
  reloadOnRebuild();
}
