import { LIMITS, MEGABYTE } from '@lorito/contract';
import type { z } from 'zod';
import { availableCores } from './cores';
import { SetupProblem } from './setup-problem';
import { countOrOff, networks, onOrOff, origins, text, webAddress, wholeNumber, type Value } from './values';

interface Setting {
  variable: string;
  value: Value<unknown>;
  /** Written as an operator would write it. */
  fallback: string;
  help: string;
}

const USUAL_THREADS = String(Math.min(availableCores(), 4));
/** Room for the largest photo and the rest of its form. */
const LEAST_UPLOAD_MEGABYTES = LIMITS.imageBytes / MEGABYTE + 1;

/** Every setting of the backend. `lorito --help` is made from this table. */
export const SETTINGS = {
  port: {
    variable: 'PORT',
    value: wholeNumber(0, 65_535),
    fallback: '8080',
    help: 'The port to listen on. 0 takes any free one.',
  },
  host: {
    variable: 'LORITO_HOST',
    value: text,
    fallback: '0.0.0.0',
    help: 'The address to listen on. 127.0.0.1 keeps other machines out, and :: adds IPv6.',
  },
  workers: {
    variable: 'LORITO_WORKERS',
    value: wholeNumber(1, 64),
    fallback: USUAL_THREADS,
    help: 'Translation threads, each with its own copy of the model. Unless set: one a core, 4 at most.',
  },
  maxWaitingSentences: {
    variable: 'LORITO_QUEUE',
    value: wholeNumber(1, 1_000_000),
    fallback: '1000',
    help: 'Sentences that may wait for a thread before more are refused.',
  },
  cache: {
    variable: 'LORITO_CACHE',
    value: onOrOff,
    fallback: 'on',
    help: 'Whether recent sentences are kept in memory, so that editing a long text is quick.',
  },
  opusModels: {
    variable: 'LORITO_OPUS_MODELS',
    value: text,
    fallback: '',
    help: 'A folder that already holds OPUS-MT, the better translator, which is then not downloaded.',
  },
  ocrModels: {
    variable: 'LORITO_OCR_MODELS',
    value: text,
    fallback: '',
    help: 'A folder that already holds PP-OCRv6, the better photo reader, which is then not downloaded.',
  },
  download: {
    variable: 'LORITO_DOWNLOAD',
    value: onOrOff,
    fallback: 'on',
    help: 'Whether to use OPUS-MT and PP-OCRv6 from the hub. When off, the built-in engines do the work.',
  },
  hub: {
    variable: 'LORITO_HUB',
    value: webAddress,
    fallback: 'https://huggingface.co',
    help: 'The Hugging Face hub, or a mirror of it.',
  },
  modelStore: {
    variable: 'LORITO_MODEL_STORE',
    value: text,
    fallback: '',
    help: 'Where downloaded models are kept. Unless set: .cache/lorito in the home folder.',
  },
  ocrWorkers: {
    variable: 'LORITO_OCR_WORKERS',
    value: wholeNumber(1, 64),
    fallback: '1',
    help: 'Photos that are read at one time, each by its own copy of the reader.',
  },
  ocrThreads: {
    variable: 'LORITO_OCR_THREADS',
    value: wholeNumber(1, 64),
    fallback: USUAL_THREADS,
    help: 'Threads that PP-OCRv6 uses on one photo. Unless set: one a core, 4 at most.',
  },
  maxWaitingPhotos: {
    variable: 'LORITO_OCR_QUEUE',
    value: wholeNumber(1, 1_000),
    fallback: '16',
    help: 'Photos that may be waiting or being read before more are refused.',
  },
  rateLimit: {
    variable: 'LORITO_RATE_LIMIT',
    value: countOrOff,
    fallback: '6000',
    help: 'Text requests a minute from one address, or off. Photos and diagnostics each get a twentieth.',
  },
  deadlineSeconds: {
    variable: 'LORITO_DEADLINE',
    value: wholeNumber(1, 3_600),
    fallback: '30',
    help: 'Seconds within which a request is answered or refused, once all of it has arrived.',
  },
  uploadMegabytes: {
    variable: 'LORITO_UPLOAD_MEMORY',
    value: wholeNumber(LEAST_UPLOAD_MEGABYTES, 65_536),
    fallback: '100',
    help: 'Megabytes of uploaded photos held at one time before more are refused.',
  },
  trustedProxies: {
    variable: 'LORITO_TRUSTED_PROXIES',
    value: networks,
    fallback: '',
    help: 'Addresses or ranges of the proxies whose X-Forwarded-For is believed.',
  },
  corsOrigins: {
    variable: 'LORITO_CORS_ORIGINS',
    value: origins,
    fallback: '',
    help: "Sites on other hosts whose pages may call the API. Pages on the backend's own host always may.",
  },
} satisfies Record<string, Setting>;

export type Settings = { [Name in keyof typeof SETTINGS]: z.output<(typeof SETTINGS)[Name]['value']> };

function readSetting({ variable, value, fallback }: Setting, environment: NodeJS.ProcessEnv): unknown {
  const written = environment[variable]?.trim() || fallback;
  const { data, error } = value.safeParse(written);
  if (error) throw new SetupProblem(`${variable} is "${written}", but must be ${error.issues[0].message}.`);
  return data;
}

export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  return Object.fromEntries(
    Object.entries(SETTINGS).map(([name, setting]) => [name, readSetting(setting, environment)]),
  ) as Settings;
}
