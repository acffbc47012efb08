import type { ReportCategory } from '@fleet/domain/report';

const paving = Array.from(
  { length: 12 },
  (_, n) => `<path d="M${n * 190 - 200} 760L${n * 270 - 680} 1200"/>`,
).join('');

const wheel = (x: number) => `
  <circle cx="${x}" cy="900" r="108" fill="#15191B"/>
  <circle cx="${x}" cy="900" r="102" fill="none" stroke="#2C3336" stroke-width="9" stroke-dasharray="7 9"/>
  <circle cx="${x}" cy="900" r="70" fill="#39434A"/>
  <circle cx="${x}" cy="900" r="48" fill="none" stroke="#B9C3C7" stroke-width="18"/>
  <circle cx="${x}" cy="900" r="48" fill="none" stroke="#39434A" stroke-width="6" stroke-dasharray="0 19"/>`;

const street = `
  <pattern id="bricks" width="150" height="100" patternUnits="userSpaceOnUse">
    <path d="M0 0h150v100H0z" fill="#B9A796"/>
    <path d="M3 3h144v44H3z" fill="#A5705A"/><path d="M0 53h72v44H0zM78 53h72v44H78z" fill="#96624F"/>
  </pattern>
  <path d="M0 0h1600v720H0z" fill="url(#bricks)"/>
  <path d="M0 690h1600v70H0z" fill="#6E6B68"/><path d="M0 760h1600v440H0z" fill="#9B9C99"/>
  <g stroke="#7F817F" stroke-width="5">${paving}<path d="M0 850h1600M0 965h1600M0 1115h1600"/></g>
  <ellipse cx="800" cy="1008" rx="520" ry="30" opacity=".35"/>`;

const scooter = `
  ${wheel(440)}${wheel(1150)}
  <g fill="none">
    <path d="M318 850A132 132 0 0 1 566 862M1040 832A130 130 0 0 1 1222 792" stroke="#20272A" stroke-width="18"/>
    <path d="M440 900H940L1105 690" stroke="#0E6E7A" stroke-width="50"/>
    <path d="M590 868H925" stroke="#20272A" stroke-width="16"/>
    <path d="M1150 900L1120 730" stroke="#20272A" stroke-width="32"/>
    <path d="M1120 730L1030 210" stroke="#E9EFEE" stroke-width="46"/>
    <path d="M1098 603L1072 453" stroke="#0E6E7A" stroke-width="56"/>
    <path d="M1085 215Q1190 380 1128 640" stroke="#15191B" stroke-width="7"/>
    <path d="M900 205L1160 175" stroke="#20272A" stroke-width="30"/>
    <path d="M1085 208l22 14l66 -6M975 220l-20 20l-62 8" stroke="#B9C3C7" stroke-width="10"/>
  </g>
  <rect x="985" y="150" width="92" height="62" rx="14" fill="#15191B"/>
  <rect x="997" y="161" width="68" height="38" rx="6" fill="#62D0DA"/>
  <rect x="1062" y="290" width="52" height="44" rx="12" fill="#20272A"/>
  <ellipse cx="1110" cy="312" rx="12" ry="19" fill="#FFF2B8"/>
  <rect x="300" y="826" width="26" height="34" rx="8" fill="#D1281F"/>`;

const scratch = (path: string, color: string, width: number) =>
  `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}"/>`;

/** Each kind of damage, and the part of the picture that a close-up of it shows. */
const damages: Record<ReportCategory, { closeUp: string; mark: string }> = {
  brake: {
    closeUp: '880 90 420 315',
    mark: scratch('M1120 285l34 -14M1120 285l38 4M1120 285l26 24', '#E4E8EA', 3),
  },
  tyre: { closeUp: '230 730 440 330', mark: scratch('M372 948l16 2l4 18l18 2l6 14', '#C9CFD1', 6) },
  lights: { closeUp: '930 200 320 240', mark: scratch('M1104 298l9 11l-9 6l10 12', '#15191B', 3) },
  body_damage: {
    closeUp: '760 640 520 390',
    mark: scratch('M955 868l70 -84M975 862l60 -70M820 905l90 -8', '#DCE3E2', 4),
  },
  display: {
    closeUp: '890 80 280 210',
    mark: scratch('M1000 165l28 16l34 -15M1028 181l-12 16M1028 181l30 14', '#082429', 2),
  },
  battery: { closeUp: '520 720 480 360', mark: scratch('M640 890h230v26h-230z', '#082429', 7) },
  other: {
    closeUp: '820 380 520 390',
    mark: scratch('M1062 480l34 18l-26 22l36 20l-24 24', '#F06EC0', 9),
  },
};

/** A drawn stand-in for a photo of a damaged scooter, as SVG. */
export function scooterPicture(category: ReportCategory, view: 'whole' | 'closeUp'): string {
  const { closeUp, mark } = damages[category];
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1600" height="1200"
    viewBox="${view === 'whole' ? '0 0 1600 1200' : closeUp}" stroke-linecap="round" stroke-linejoin="round">
    <radialGradient id="torch" r=".75"><stop offset=".4" stop-opacity="0"/><stop offset="1" stop-opacity=".7"/></radialGradient>
    ${street}${scooter}${mark}<path d="M0 0h1600v1200H0z" fill="url(#torch)"/>
  </svg>`;
}
