import { serveSearches } from '../serve-searches';
import { loadOpusNetwork } from './opus-network';

await serveSearches(loadOpusNetwork);
