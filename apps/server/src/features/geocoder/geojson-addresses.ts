import { createInterface } from 'node:readline';
import type { Duplex, Readable } from 'node:stream';
import { readAddressFeature } from '@fleet/domain/address-record';
import { isRefusal } from '@fleet/domain/refusal';
import { pick } from 'stream-json/filters/pick.js';
import { streamValues } from 'stream-json/streamers/stream-values.js';
import { z } from 'zod';
import { withNumbers } from '../imports/readers/text';
import type { AddressEntry } from './store-addresses';

/** RFC 8142 puts this before each feature of a sequence. */
const recordSeparator = '\u001e';

const aFeature = z.object({ geometry: z.object({}).nullable() });
const isFeature = (line: string) => aFeature.safeParse(valueOf(line)).success;

const quotedFeature = z.looseObject({
  geometry: z.looseObject({ coordinates: z.unknown().transform(withNumbers) }),
});

export function looksLikeJson(head: string): boolean {
  return ['{', '[', recordSeparator].includes(head.trimStart().charAt(0));
}

/** Reads a feature collection, a bare list of features, or one feature on each line. */
export function geoJsonAddresses(text: Readable, head: string): AsyncIterable<AddressEntry> {
  const [first = '', second = ''] = head.trimStart().split(/[\r\n]+/, 2);
  // A first line with a flaw is refused alone, like any other.
  const isSequence =
    first.startsWith(recordSeparator) ||
    isFeature(first) ||
    (first.trimEnd().endsWith('}') && isFeature(second));
  return isSequence ? fromLines(text) : fromCollection(text);
}

async function* fromLines(input: Readable): AsyncIterable<AddressEntry> {
  let lineNumber = 0;
  for await (const line of createInterface({ input, crlfDelay: Infinity })) {
    lineNumber++;
    const json = line.replace(recordSeparator, '').trim();
    if (json) yield { where: `Line ${lineNumber}`, reading: readFeature(valueOf(json)) };
  }
}

async function* fromCollection(text: Readable): AsyncIterable<AddressEntry> {
  const features: AsyncIterable<{ key: number; value: unknown }> = text
    .compose<Duplex>(pick.withParserAsStream({ filter: /^(features\.)?\d+$/, streamValues: false }))
    .compose<Duplex>(streamValues.asStream());
  for await (const { key, value } of features) {
    yield { where: `Feature ${key + 1}`, reading: readFeature(value) };
  }
}

/** A script may have quoted the coordinates. That is rare, so only a refusal costs a second look. */
function readFeature(value: unknown) {
  const reading = readAddressFeature(value);
  if (!isRefusal(reading)) return reading;
  return readAddressFeature(quotedFeature.safeParse(value).data ?? value);
}

function valueOf(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch {
    return undefined;
  }
}
