import { refuse, type Refusal } from '@fleet/domain/refusal';
import { kml } from '@tmcw/togeojson';
import { DOMParser } from '@xmldom/xmldom';
import { SaxesParser } from 'saxes';
import { Refused } from '../../../core/refused';
import { damaged } from './text';

const maxKmlElements = 200_000;
const maxKmlDepth = 32;

/** The placemarks, as a GeoJSON collection. */
export function readKml(text: string): { json: unknown } | Refusal {
  try {
    checkSize(text);
    const document = new DOMParser({ locator: false }).parseFromString(text, 'text/xml');
    if (document.getElementsByTagName('Placemark').length === 0) return refuse('fileNotZones');
    // Google Earth takes "28.9, 41.0", where togeojson would drop the corner without a word.
    for (const list of [...document.getElementsByTagName('coordinates')]) {
      const numbers = list.textContent?.split(',').map((part) => part.trim());
      list.textContent = numbers?.join(',') ?? '';
    }
    // A picture that is laid over the map has an outline too.
    const features = kml(document).features.filter(
      ({ properties }) => !properties?.['@geometry-type'],
    );
    return { json: { features } };
  } catch (error) {
    return error instanceof Refused ? error.refusal : damaged(error);
  }
}

/** Throws before a tree is built. It also throws for XML that is not well formed. */
function checkSize(text: string): void {
  let [elements, depth] = [0, 0];
  const parser = new SaxesParser();
  parser.on('closetag', () => depth--);
  parser.on('opentag', () => {
    if (++elements > maxKmlElements || ++depth > maxKmlDepth) {
      throw new Refused(refuse('fileTooIntricate'));
    }
  });
  parser.write(text).close();
}
