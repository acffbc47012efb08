import { inflateSync } from 'node:zlib';
import { parse } from 'osm-pbf-parser-node';
import { PbfReader } from 'pbf';

/** The format's own limit. */
const maxBlockBytes = 32 * 2 ** 20;

/** Field numbers from the format's osmformat.proto. */
const fields = { groups: 2, denseNodes: 2, ids: 1, tags: 10 };

type DenseNodes = Record<'ids' | 'tags', number[]>;

/** The elements of one compressed block. Throws if it is damaged. */
export function parseBlock(compressed: Uint8Array): object[] {
  const block = inflateSync(compressed, { maxOutputLength: maxBlockBytes });
  new PbfReader(block).readFields(checkBlock, undefined);
  return parse(block, { withTags: true });
}

function checkBlock(field: number, _: unknown, pbf: PbfReader): void {
  if (field === fields.groups) pbf.readMessage(checkGroup, undefined);
}

/** A zero ends each node's tags. Where one is missing, the parser would look for it for ever. */
function checkGroup(field: number, _: unknown, pbf: PbfReader): void {
  if (field !== fields.denseNodes) return;
  const { ids, tags } = pbf.readMessage<DenseNodes>(readDenseNodes, { ids: [], tags: [] });
  let ended = 0;
  for (let at = 0; at < tags.length; at += tags[at] ? 2 : 1) if (!tags[at]) ended++;
  if (tags.length > 0 && ended < ids.length) throw new Error('the tags of a node have no end');
}

function readDenseNodes(field: number, { ids, tags }: DenseNodes, pbf: PbfReader): void {
  if (field === fields.ids) pbf.readPackedSVarint(ids);
  if (field === fields.tags) pbf.readPackedVarint(tags);
}
