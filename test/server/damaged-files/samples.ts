/** One small, sound file in each format. A packed format takes its inner part as an argument. */
import { deflateSync } from 'node:zlib';
import { zipSync } from 'fflate';
import { square } from '../../support/seeder';

const json = JSON.stringify;
const feature = (properties, geometry) => ({ type: 'Feature', properties, geometry });
const collection = (...features) => ({ type: 'FeatureCollection', features });
const zip = (parts) =>
  zipSync(
    Object.fromEntries(Object.entries(parts).map(([path, part]) => [path, Buffer.from(part)])),
    { mtime: '2026-05-04' },
  );

export const vehiclesCsv =
  'qrCode,iotDeviceId,type,model,unit\nK1,d1,scooter,"Glide 3",Centre\nK2,d2,bike,Ride,\n';
export const staffCsv = 'email;name;role;units;active\nida@fleet.example;Ida;lead;Centre;yes\n';

export function worksheetOf(csv) {
  const cell = (text, column, row) =>
    `<c r="${'ABCDE'[column]}${row}" t="inlineStr"><is><t>${text}</t></is></c>`;
  const rows = csv
    .trim()
    .split('\n')
    .map(
      (line, n) =>
        `<row r="${n + 1}">${line
          .split(/[,;]/)
          .map((text, column) => cell(text, column, n + 1))
          .join('')}</row>`,
    );
  return `<worksheet><sheetData>${rows.join('')}</sheetData></worksheet>`;
}

const relationships = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
export const xlsx = (worksheet) =>
  zip({
    'xl/workbook.xml': `<workbook xmlns:r="${relationships}"><sheets><sheet name="A" sheetId="1" r:id="r1"/></sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships><Relationship Id="r1" Type="${relationships}/worksheet" Target="worksheets/sheet1.xml"/></Relationships>`,
    'xl/worksheets/sheet1.xml': worksheet,
  });

const parts = { type: 'MultiPolygon', coordinates: [square().coordinates] };
const zones = collection(feature({ name: 'Quay' }, square()), feature({ name: 'Isles' }, parts));
export const zonesGeoJson = json(zones);
export const zonesGbfs = json({
  data: { geofencing_zones: collection(feature({ name: [{ text: 'Quay' }] }, parts)) },
});
export const zonesMds = json({ geographies: [{ name: 'Quay', geography_json: zones }] });
export const zonesKml = `<kml><Placemark><name>Quay</name><Polygon><outerBoundaryIs><LinearRing>
  <coordinates>${square().coordinates[0].join(' ')}</coordinates>
</LinearRing></outerBoundaryIs></Polygon></Placemark></kml>`;
export const kmz = (kml) => zip({ 'doc.kml': kml });

export const gbfsVehicles = json({
  data: { bikes: [{ bike_id: 'a', lat: 41.012, lon: 28.976, current_fuel_percent: 0.57 }] },
});

const address = feature(
  { street: 'Quay Road', housenumber: '12', city: 'Port' },
  { type: 'Point', coordinates: [28.976, 41.012] },
);
export const addressesGeoJson = json(collection(address));
export const addressLines = `${json(address)}\n${json(address)}\n`;
export const addressesCsv = 'LON,LAT,NUMBER,STREET,CITY\n28.976,41.012,12,Quay Road,Port\n';

export const osmXml = `<osm>
  <node id="1" lat="41.012" lon="28.976"><tag k="name" v="Statue"/></node>
  <node id="2" lat="41.013" lon="28.976"/>
  <way id="3"><nd ref="1"/><nd ref="2"/><tag k="highway" v="path"/><tag k="name" v="Quay Road"/></way>
  <relation id="4"><member type="way" ref="3" role="outer"/><tag k="type" v="multipolygon"/><tag k="name" v="Yard"/></relation>
</osm>`;

/** Protocol Buffers fields, for numbers and lengths below 128. */
const whole = (field, value) => Buffer.of(field << 3, value);
function nested(field, ...contents) {
  const bytes = Buffer.concat(contents.map((content) => Buffer.from(content)));
  return Buffer.concat([Buffer.of((field << 3) | 2, bytes.length), bytes]);
}

/** A table of strings, two dense nodes, and a named road between them. */
export const osmBlock = Buffer.concat([
  nested(1, ...['', 'highway', 'name'].map((text) => nested(1, text))),
  nested(
    2,
    nested(2, nested(1, [2, 2]), nested(8, [80, 8]), nested(9, [80, 8]), nested(10, [0, 0])),
  ),
  nested(2, nested(3, whole(1, 3), nested(2, [1, 2]), nested(3, [1, 2]), nested(8, [2, 2]))),
]);

export function pbf(block) {
  const framed = (type, content) => {
    const blob = Buffer.concat([whole(2, content.length), nested(3, deflateSync(content))]);
    const header = Buffer.concat([nested(1, type), whole(3, blob.length)]);
    return [Buffer.of(0, 0, 0, header.length), header, blob];
  };
  return Buffer.concat([
    ...framed('OSMHeader', nested(4, 'DenseNodes')),
    ...framed('OSMData', block),
  ]);
}
