import { createRoot } from 'react-dom/client';
import { App } from '../../App';
import { type Environment, getPorts } from '../environments';
import { createBrowserServices } from './browserServices';

const services = createBrowserServices(getPorts(import.meta.env.MODE as Environment));

createRoot(document.getElementById('root')!).render(<App services={services} />);
