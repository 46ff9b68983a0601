import { registerRootComponent } from 'expo';
import Preview from './Preview';
import { loadScenario } from './scenarios';
import createStandIns from './standIns/createStandIns';
import { installPhoneFont, scaleText } from './typography';

const startPreview = async () => {
  const params = new URLSearchParams(window.location.search);
  const fontScale = Number(params.get('fontScale') ?? 1);
  const adapters = createStandIns({ fontScale });

  installPhoneFont();
  scaleText(fontScale);
  if (params.has('scenario')) {
    await loadScenario(adapters, params.get('scenario'));
    // A reload must not load it again over the user's changes.
    params.delete('scenario');
    window.history.replaceState(null, '', `?${params}`);
  }
  registerRootComponent(() => <Preview adapters={adapters} />);
};

startPreview();
