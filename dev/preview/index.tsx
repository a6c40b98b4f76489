import './phone-frame.css';
import { registerRootComponent } from 'expo';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { App } from '@/App';
import { browserServices } from './browser-services';

// The provider's pop-up comes back to this same page, and only has to hand its code over.
if (maybeCompleteAuthSession().type !== 'success') {
  registerRootComponent(() => <App services={browserServices} />);
}
