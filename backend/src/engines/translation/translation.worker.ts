import { loadModelNetwork } from './model-network';
import { serveSearches } from './serve-searches';

await serveSearches(loadModelNetwork);
