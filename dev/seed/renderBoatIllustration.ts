import sharp from 'sharp';
import type { BoatType } from '../../src/domain/boat';

const GLASS = '#16263F';
const HULL_COLORS = ['#FFFFFF', '#16263F', '#FFFFFF', '#CBD5E1', '#0F4C5C'];

const SCENES = [
  { sky: ['#7DB8F0', '#E3F2FD'], sea: ['#2B8FC7', '#0B4A7A'], coast: '#8FB3CF', sun: '#FFFFFF' },
  { sky: ['#7C83D6', '#FFD6B0'], sea: ['#5F79B5', '#1E2F5E'], coast: '#9A8FB8', sun: '#FFE9C7' },
  { sky: ['#5CC3E6', '#E6FAFB'], sea: ['#27B5BE', '#0A6A80'], coast: '#86BDB4', sun: '#FFFFFF' },
  { sky: ['#F2A27E', '#FDE8C8'], sea: ['#4D93B0', '#17455F'], coast: '#C99B8C', sun: '#FFF6DC' },
  { sky: ['#4F8FE0', '#CFE6FA'], sea: ['#1F6FB5', '#0A2F5C'], coast: '#6F9C93', sun: '#FFFFFF' },
] as const;

const COASTLINES = [
  'M0 126V88q30-18 62-2t70 2 90 8 90 14 88 4v12z',
  'M400 126V78q-34-14-66 6t-80 14-96 14-158 10v4z',
  'M0 126v-22q40-30 84-4t70 26zM250 126q50-34 90-26t60-8v34z',
];

function drawMotorYacht(hull: string, hasFlybridge: boolean): string {
  const flybridge =
    '<path d="M150 92l14-17h52l22 17z" fill="#EEF2F7"/><path d="M168 75l-8-15h5l12 15zM150 58h62l7 4h-69z" fill="#fff"/>';
  const radarMast = '<path d="M160 91l-7-12h5l12 12zM146 77h20v3h-20z" fill="#fff"/>';
  return `${hasFlybridge ? flybridge : radarMast}
    <path d="M112 124l14-28-18-2 2-4h128l44 26z" fill="#fff"/>
    <path d="M138 100h98l26 15-132 3z" fill="${GLASS}"/>
    <path d="M72 126l262-16q-16 28-44 40H80l-18-6v-4h12z" fill="${hull}"/>
    <path d="M76 144h226l-12 7H82zM160 131l70-3-5 8h-60zM244 127l48-3-7 8h-44z" fill="#0B1526"/>
    <path d="M250 108l84-7-2 9M280 106v7M306 104v8" fill="none" stroke="#fff"/>`;
}

const SAILS = `<path d="M198 14q-44 48-66 108h66z" fill="#fff"/>
  <path d="M203 20q52 44 84 110l-78-6q8-54-6-104z" fill="#F1F5F9"/>
  <path d="M200 10v124M128 124h72" stroke="#334155" stroke-width="2"/>`;

function drawBoat(type: BoatType, variantIndex: number): string {
  const hull = HULL_COLORS[variantIndex % HULL_COLORS.length] ?? GLASS;
  switch (type) {
    case 'sail':
      return `${SAILS}<path d="M156 137l8-8h60l24 6z" fill="#fff"/>
        <path d="M104 137l190-4-6 18H112z" fill="${hull}"/>
        <path d="M110 147h179" stroke="#64748B" stroke-width="1.5"/>`;
    case 'catamaran':
      return `<g transform="translate(20 -6) scale(.9)">${SAILS}</g>
        <path d="M126 128l180-3-4 18H132z" fill="#CBD5E1"/>
        <path d="M134 134l4-18h-12v-4h102q20 4 30 20z" fill="#fff"/>
        <path d="M152 118h76q11 3 17 10h-95z" fill="${GLASS}"/>
        <path d="M98 146l16-12 176-3-3 21H98z" fill="#fff"/>
        <path d="M150 139h42v4h-42zM208 138h48v4h-48zM98 149h189v3H98z" fill="${GLASS}"/>`;
    case 'rib':
      return `<path d="M168 126l6-32M214 126l-6-32" stroke="#E2E8F0" stroke-width="3"/>
        <path d="M156 90h68l8 5h-78zM90 116h20l4 18-10 18h-7l1-18h-10z" fill="${GLASS}"/>
        <path d="M186 130l4-20h18l18 20zM128 132l2-13h34l4 13z" fill="#fff"/>
        <path d="M114 140l186-8q-14 16-40 20H118z" fill="#fff"/>
        <path d="M116 136q110 2 186-12" fill="none" stroke="#475569" stroke-width="14" stroke-linecap="round"/>
        <path d="M114 137q112 2 192-12" fill="none" stroke="#E2E8F0" stroke-width="1.5"/>`;
    default:
      return drawMotorYacht(hull, variantIndex % 3 !== 1);
  }
}

/** Draws a boat as a JPEG. `variantIndex` selects the hull, and `photoIndex` the scene and heading. */
export function renderBoatIllustration(
  type: BoatType,
  variantIndex: number,
  photoIndex = 0,
): Promise<Buffer> {
  const sceneIndex = variantIndex * 2 + photoIndex + Math.floor(variantIndex / SCENES.length);
  const { sky, sea, coast, sun } = SCENES[sceneIndex % SCENES.length] ?? SCENES[0];
  const heading = photoIndex % 2 === 1 ? 'translate(400 0) scale(-1 1)' : '';
  const boat = `<g transform="${heading}">${drawBoat(type, variantIndex)}</g>`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="780" viewBox="0 -35 400 260">
    <linearGradient id="sky" x2="0" y2="1"><stop stop-color="${sky[0]}"/><stop offset="1" stop-color="${sky[1]}"/></linearGradient>
    <linearGradient id="sea" x2="0" y2="1"><stop stop-color="${sea[0]}"/><stop offset="1" stop-color="${sea[1]}"/></linearGradient>
    <rect y="-35" width="400" height="165" fill="url(#sky)"/>
    <circle cx="${sceneIndex % 2 === 0 ? 330 : 64}" cy="52" r="15" fill="${sun}" opacity=".6"/>
    <path d="${COASTLINES[sceneIndex % COASTLINES.length]}" fill="${coast}"/>
    <rect y="124" width="400" height="101" fill="url(#sea)"/>
    <g transform="translate(0 211) scale(1 -.4)" opacity=".16">${boat}</g>${boat}
    <path d="M30 166h70M250 172h90M120 192h80" stroke="#fff" opacity=".2" stroke-width="2" stroke-linecap="round"/>
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 85 }).toBuffer();
}
