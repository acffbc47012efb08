import type { Random } from '@fleet/domain/random';

const stems = `Acacia Alder Almond Amber Anchor Apricot Aqueduct Archway Aspen Bakers Barley Basil
  Beacon Beech Bell Birch Bramble Brewery Camellia Candle Canvas Caravan Carpenters Castle Cedar
  Chandlers Cherry Chestnut Cinnamon Cistern Clock Clover Cobblers Compass Coopers Copper Coral
  Cotton Crane Cypress Dolphin Dove Drapers Dyers Elder Elm Falcon Fennel Fern Ferry Fig Finch
  Fountain Garnet Ginger Glaziers Granary Hazel Heather Heron Honey Indigo Iris Ivy Jasmine Juniper
  Kestrel Kiln Lantern Lark Laurel Lavender Lemon Library Lilac Linden Magnolia Maple Marble
  Mariners Masons Meadow Mill Mint Mulberry Myrtle Nutmeg Oak Olive Orchard Pearl Pepper Pine Plum
  Poplar Poppy Potters Printers Quarry Quince Raven Rope Rosemary Rowan Saddlers Saffron Sage Silk
  Silver Sparrow Spice Spring Stork Swallow Theatre Thyme Tulip Vine Walnut Weavers Willow Wren`.split(
  /\s+/,
);

function drawFrom(random: Random, endings: string[]): () => string {
  const names = endings.flatMap((ending) => stems.map((stem) => `${stem} ${ending}`));
  return () => names.splice(random.integer(0, names.length - 1), 1).join();
}

/** No name is given twice. */
export function nameGiver(random: Random) {
  return {
    road: drawFrom(random, ['Road']),
    street: drawFrom(random, ['Street', 'Lane', 'Row', 'Way', 'Terrace', 'Walk']),
    park: drawFrom(random, ['Park', 'Gardens']),
  };
}
