import { loadTesseractReader } from '../engines/ocr/tesseract/tesseract-reader';
import { servePhotos } from './serve-photos';

await servePhotos(loadTesseractReader);
