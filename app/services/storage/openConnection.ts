export { openExpoDatabase as openConnection } from './expoDatabase';
