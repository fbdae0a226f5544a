import { getCyclicItem } from '../model/random';
import { getTeamNames } from '../model/teams';
import { drawClippedShape, drawSvg } from './svg';

const PALETTES = [
  { fill: '#f59e0b', border: '#7c3f06', emblem: '#1c1204' },
  { fill: '#2563eb', border: '#c7dbff', emblem: '#ffffff' },
  { fill: '#dc2626', border: '#ffc9c9', emblem: '#ffffff' },
  { fill: '#7c3aed', border: '#d5c4ff', emblem: '#fde047' },
  { fill: '#0f8b80', border: '#8cf0e1', emblem: '#ffffff' },
  { fill: '#db2777', border: '#ffc4e1', emblem: '#ffffff' },
  { fill: '#38bdf8', border: '#0b4a6f', emblem: '#082f49' },
  { fill: '#15803d', border: '#a7f3c0', emblem: '#ffffff' },
  { fill: '#ea580c', border: '#ffd2ad', emblem: '#ffffff' },
  { fill: '#27272a', border: '#f5c542', emblem: '#f5c542' },
  { fill: '#f4f4f5', border: '#9f1239', emblem: '#9f1239' },
];

const SHIELD_OUTLINES = [
  'M32 3Q44 10 56 11V30Q56 50 32 61Q8 50 8 30V11Q20 10 32 3Z',
  'M9 6H55V34Q55 52 32 61Q9 52 9 34Z',
  'M17 5H47L56 14L53 42Q47 54 32 61Q17 54 11 42L8 14Z',
];

const SHADED_AREAS = [
  'M32 0H64V64H32Z',
  'M64 0V64H0Z',
  'M0 26L32 42L64 26V64H0Z',
  'M0 0H22V64H0ZM42 0H64V64H42Z',
];

// Emblems are centred on the origin and fit in a radius of 14.
const PAW_EMBLEM = `<path d="M0-1C5-1 10 7 8 10C6 13 3 11 0 11S-6 13-8 10C-10 7-5-1 0-1Z"/>
  <ellipse cx="-4.3" cy="-8" rx="3.2" ry="4.6"/><ellipse cx="4.3" cy="-8" rx="3.2" ry="4.6"/>
  <ellipse cx="-11" cy="-1.5" rx="2.8" ry="4"/><ellipse cx="11" cy="-1.5" rx="2.8" ry="4"/>`;

const EMBLEMS = [
  '<path d="M-13-7L-6 0L0-11L6 0L13-7L10 7H-10ZM-10 9H10V12H-10Z"/>',
  '<path d="M0-14L3.6-4.8L13.5-4.2L5.8 2.1L8.3 11.7L0 6.3L-8.3 11.7L-5.8 2.1L-13.5-4.2L-3.6-4.8Z"/>',
  '<path fill-rule="evenodd" d="M-1-14C8-8 10-2 10 3A10 10 0 0 1-10 3C-10-4-1-6-1-14ZM0 1C-6 7-3 11 0 11S6 7 0 1Z"/>',
  '<path d="M4-14L-10 3H-1L-4 14L10-3H1Z"/>',
  '<circle r="8"/><ellipse rx="14" ry="4" fill="none" stroke-width="2" transform="rotate(-22)"/>',
  '<path d="M-7-10H7L13-3H-13ZM-13-1H-5L-2 11ZM13-1H5L2 11ZM-3-1H3L0 13Z"/>',
  '<path d="M0-5.5L5.2-1.7L3.2 4.5H-3.2L-5.2-1.7Z"/><g fill="none" stroke-width="1.8"><circle r="12"/><path d="M0 0V-12M0 0L11.4-3.7M0 0L7 9.7M0 0L-7 9.7M0 0L-11.4-3.7"/></g>',
  '<path d="M-10-12H-5V-8H-2.5V-12H2.5V-8H5V-12H10V-4L7-1L9 12H3V6A3 3 0 0 0-3 6V12H-9L-7-1L-10-4Z"/>',
];

const TROPHY_EMBLEM = `<path d="M-8-13H8V-4A8 8 0 0 1 2 3.7V7H6V11H-6V7H-2V3.7A8 8 0 0 1-8-4Z"/>
  <path d="M-8-10H-12Q-12-2-6-1M8-10H12Q12-2 6-1" fill="none" stroke-width="1.8"/>`;

function drawBadge(index: number, outline: string, emblem: string): string {
  const palette = getCyclicItem(PALETTES, index);
  const shading = `<path d="${getCyclicItem(SHADED_AREAS, index)}" opacity=".16"/>`;
  return drawSvg(
    64,
    64,
    `${drawClippedShape(outline, palette.fill, shading)}
    <path d="${outline}" fill="none" stroke="${palette.border}" stroke-width="3" stroke-linejoin="round"/>
    <g transform="translate(32 30)" fill="${palette.emblem}" stroke="${palette.emblem}" stroke-width="0">${emblem}</g>`,
  );
}

export function drawTeamShield(teamId: number): string {
  const index = teamId - 1;
  const emblem = getTeamNames(teamId).name.includes('Tigre')
    ? PAW_EMBLEM
    : getCyclicItem(EMBLEMS, index);
  return drawBadge(index, getCyclicItem(SHIELD_OUTLINES, index), emblem);
}

export function drawLeaguePennant(leagueId: number): string {
  return drawBadge(leagueId, 'M11 4H53V46L32 61L11 46Z', TROPHY_EMBLEM);
}
