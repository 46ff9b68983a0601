import App from '../App';
import ControlPanel from './ControlPanel';
import './preview.css';
import SystemOverlay from './SystemOverlay';

const Preview = ({ adapters }) => (
  <div className="preview">
    <main className="phone">
      <App adapters={adapters} />
      <SystemOverlay scheduler={adapters.scheduler} />
    </main>
    <ControlPanel adapters={adapters} />
  </div>
);

export default Preview;
