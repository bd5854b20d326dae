import { createRoot } from 'react-dom/client';
import { AppPhone } from './components/AppPhone';
import { ChatPhone } from './components/ChatPhone';
import { ControlPanel } from './components/ControlPanel';
import { createPreviewServices } from './standIns/createPreviewServices';
import './styles/frame.css';
import './styles/chat.css';

const services = await createPreviewServices();

createRoot(document.getElementById('root')!).render(
  <>
    <AppPhone services={services} />
    <ChatPhone />
    <ControlPanel />
  </>,
);
