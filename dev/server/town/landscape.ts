import type { Position } from '@fleet/domain/geo';
import { shifted } from './metres';
import { leftOf, type Line, type Plot, type Point } from './plane';

export const townCentre: Position = { lat: 41.012, lon: 28.976 };

const heading = (origin: Point, degrees: number): Line => ({
  origin,
  angle: (degrees * Math.PI) / 180,
});

export const river = { name: 'River Meander', line: heading([0, -420], 9), halfWidth: 62 };

export const townLimits: Plot = [8, 37, 66, 97, 128, 158, 177, 214, 243, 272, 303, 336].map(
  (degrees) => [
    2550 * Math.cos((degrees * Math.PI) / 180),
    2150 * Math.sin((degrees * Math.PI) / 180) - 250,
  ],
);

/** From west to east. They cross the river, and with it divide the town into its districts. */
export const avenues = [
  { name: 'Foundry Avenue', bridge: 'Iron Bridge', line: heading([-1330, -630], 99) },
  { name: 'Republic Avenue', bridge: 'Old Bridge', line: heading([-330, -470], 93) },
  { name: 'University Avenue', bridge: 'Scholars Bridge', line: heading([1080, -250], 80) },
];

export const banks = {
  north: {
    quay: 'North Quay',
    districts: ['Westgate', 'Market Hill', 'Old Town', 'University'],
    boulevards: [
      { name: 'Grand Boulevard', line: heading([0, 820], -5) },
      { name: 'Station Road', line: heading([-150, 130], 41) },
    ],
  },
  south: {
    quay: 'South Quay',
    districts: ['Foundry', 'Tanneries', 'Garden Quarter', 'Harbourside'],
    boulevards: [{ name: 'Harbour Boulevard', line: heading([0, -1400], -4) }],
  },
};
export type Bank = keyof typeof banks;

/** Bends the plan, so that streets curve and the river meanders. Whatever met still meets. */
function bend(point: Point): Point {
  const [x, y] = point;
  const nearRiver = Math.exp(-((leftOf(river.line, point) / 1100) ** 2));
  return [
    x + 85 * Math.sin(y / 640 + 0.6) + 16 * Math.sin((y + x / 2) / 210),
    y + 205 * nearRiver * Math.sin(x / 560 + 2.3) + 18 * Math.sin((x - y / 2) / 260 + 1),
  ];
}

const bentCentre = bend([0, 0]);

export function onEarth(point: Point): Position {
  const [x, y] = bend(point);
  return shifted(townCentre, [x - bentCentre[0], y - bentCentre[1]]);
}
