import type { Club, ShirtPattern } from '../data/clubs';
import { drawClippedShape, drawSvg } from './svg';

const SHIRT_OUTLINE = 'M23 7Q32 14 41 7L53 12L62 27L52 32L48 26V58H16V26L12 32L2 27L11 12Z';
const SHIELD_OUTLINE = 'M8 5H56V32Q56 52 32 61Q8 52 8 32Z';
const OUTLINE_COLOR = '#8b8b94';

const PATTERN_PATHS: Record<ShirtPattern, string> = {
  plain: 'M0 55H64V64H0Z',
  hoops: 'M0 15H64V23H0ZM0 31H64V39H0ZM0 47H64V55H0Z',
  stripes: 'M5 0H11V64H5ZM17 0H23V64H17ZM29 0H35V64H29ZM41 0H47V64H41ZM53 0H59V64H53Z',
  band: 'M0 33H64V43H0Z',
  sash: 'M44 0L54 7L16 64L6 57Z',
};

function drawInClubColors(club: Club, outline: string, decoration: string): string {
  const pattern = `<path d="${PATTERN_PATHS[club.pattern]}" fill="${club.secondaryColor}"/>`;
  return `${drawClippedShape(outline, club.primaryColor, pattern + decoration)}
    <path d="${outline}" fill="none" stroke="${OUTLINE_COLOR}" stroke-width="1.2" stroke-linejoin="round"/>`;
}

/** Draws in a square of 64 units. */
export function drawShirt(club: Club): string {
  return drawInClubColors(
    club,
    SHIRT_OUTLINE,
    `<path d="M23 7Q32 14 41 7M2 27L12 32M62 27L52 32" fill="none" stroke="${club.secondaryColor}" stroke-width="6"/>
    <path d="M32 0H64V64H32Z" opacity=".07"/>`,
  );
}

export function drawPlayerImage(club: Club): string {
  return drawSvg(64, 64, drawShirt(club));
}

export function drawClubShield(club: Club): string {
  const label = `<path d="M0 0H64V24H0Z" fill="#1b1b1f"/>
    <text x="32" y="20" text-anchor="middle" font-family="sans-serif" font-size="15" font-weight="bold" fill="#fff">${club.abbreviation}</text>`;
  return drawSvg(64, 64, drawInClubColors(club, SHIELD_OUTLINE, label));
}
