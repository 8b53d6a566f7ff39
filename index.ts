import { registerRootComponent } from 'expo';
import { Peritia } from './src/App';

registerRootComponent(Peritia);
