import { loadPaddleReader } from '../engines/ocr/paddle/paddle-reader';
import { servePhotos } from './serve-photos';

await servePhotos(loadPaddleReader);
