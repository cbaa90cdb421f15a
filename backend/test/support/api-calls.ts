import { readFileSync } from 'node:fs';
import { backendPath } from '../../src/paths';

export const EN_TO_ES = { source: 'en', target: 'es' };

/** A PNG that says "Farmacia abierta 24 horas". */
export const PHARMACY_SIGN = readFileSync(backendPath('data', 'reader-sample.png'));

export function postJson(url: string, body: unknown, init: RequestInit = {}): Promise<Response> {
  const headers = { 'content-type': 'application/json', ...init.headers };
  return fetch(url, { method: 'POST', body: JSON.stringify(body), ...init, headers });
}

export function postTexts(backendUrl: string, texts: string[], init?: RequestInit): Promise<Response> {
  return postJson(`${backendUrl}/translate`, { ...EN_TO_ES, texts }, init);
}

export type FormPart = [name: string, value: string | Uint8Array];

/** Sends the parts in the order given, bytes as files. */
export function postForm(backendUrl: string, parts: FormPart[], init?: RequestInit): Promise<Response> {
  const body = new FormData();
  for (const [name, value] of parts) {
    body.append(name, typeof value === 'string' ? value : new Blob([Buffer.from(value)]));
  }
  return fetch(`${backendUrl}/ocr-translate`, { method: 'POST', body, ...init });
}

export function postPhoto(backendUrl: string, image: Uint8Array, init?: RequestInit): Promise<Response> {
  return postForm(backendUrl, [...Object.entries(EN_TO_ES), ['image', image]], init);
}

/** One figure from /metrics, by its name and labels as they are printed. */
export async function readMetric(backendUrl: string, series: string): Promise<number> {
  const lines = (await (await fetch(`${backendUrl}/metrics`)).text()).split('\n');
  return Number(lines.find((line) => line.startsWith(`${series} `))?.slice(series.length));
}
