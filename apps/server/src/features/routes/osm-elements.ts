import { createReadStream } from 'node:fs';
import { OSMTransform } from 'osm-pbf-parser-node';
import { SaxesParser } from 'saxes';
import { parseBlock } from './pbf-block';

export type Tags = Record<string, string | undefined>;

export interface OsmElement {
  type: string;
  id: number;
  tags?: Tags;
  lat?: number;
  lon?: number;
  /** A way's nodes. */
  refs?: number[];
  members?: { type?: string; ref: number; role?: string }[];
}

/** Streams the nodes, ways and relations of a file, many at a time. Throws if it is damaged. */
export function osmElements(file: string): AsyncIterable<OsmElement[]> {
  return /\.pbf$/i.test(file) ? pbfElements(file) : xmlElements(file);
}

/** The parser throws at damage. Inside a stream that would end the process, so it is passed on. */
class PbfParser extends OSMTransform {
  override _transform(
    chunk: Buffer,
    encoding: BufferEncoding,
    done: (error?: Error | null) => void,
  ) {
    try {
      super._transform(chunk, encoding, done);
    } catch (error) {
      done(error as Error);
    }
  }
}

async function* pbfElements(file: string): AsyncIterable<OsmElement[]> {
  // The file's header comes parsed, and the blocks after it as they are stored.
  for await (const block of createReadStream(file).compose(new PbfParser({ writeRaw: true }))) {
    if (block instanceof Uint8Array) yield parseBlock(block) as OsmElement[];
  }
}

async function* xmlElements(file: string): AsyncIterable<OsmElement[]> {
  const parser = new SaxesParser();
  const finished: OsmElement[] = [];
  let element: Required<OsmElement> | undefined;

  parser.on('opentag', ({ name, attributes: { id, lat, lon, k, v, ref, type, role } }) => {
    if (name === 'node' || name === 'way' || name === 'relation') {
      const place = { lat: Number(lat), lon: Number(lon) };
      element = { type: name, id: Number(id), ...place, tags: {}, refs: [], members: [] };
    }
    if (name === 'tag' && element && k) element.tags[k] = v;
    if (name === 'nd') element?.refs.push(Number(ref));
    if (name === 'member') element?.members.push({ type, ref: Number(ref), role });
  });
  parser.on('closetag', ({ name }) => {
    if (name === element?.type) finished.push(element);
  });

  for await (const text of createReadStream(file, 'utf8')) {
    parser.write(text as string);
    yield finished.splice(0);
  }
  parser.close();
}
