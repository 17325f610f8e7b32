import { createRoot } from 'react-dom/client';
import { App } from '../../App';
import { type Environment, getPorts } from '../environments';
import { createBrowserServices } from './browserServices';

/** The same query draws the phone frame in preview.css. */
const isDesktopWindow = matchMedia('(min-width: 600px) and (min-height: 500px)').matches;
const ports = getPorts(import.meta.env.MODE as Environment);

// Inside an iframe, React Native's `Dimensions` reports the size of the frame.
createRoot(document.getElementById('root')!).render(
  isDesktopWindow ? (
    <iframe className="phone" title="Cupmark" src={location.href} />
  ) : (
    <App services={createBrowserServices(ports)} />
  ),
);
